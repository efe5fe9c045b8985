import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Ellipse } from 'react-native-svg'

import { IcedMatchaShape, PaperCupShape, TeacupShape } from './drink-shapes'
import { MemberCardShape, PaperBagShape, ReceiptShape } from './order-shapes'
import {
  ART_COLORS,
  CoinShape,
  GiftBoxShape,
  GiftLidShape,
  LeafShape,
  SparkleShape,
  TextedPhoneShape,
} from './shapes'

const VIEW_WIDTH = 220
const VIEW_HEIGHT = 160

const SCENES = {
  teacup: (
    <>
      <LeafShape transform="translate(56 138) rotate(-68) scale(1.05)" />
      <LeafShape transform="translate(58 136) rotate(-24) scale(0.85)" />
      <TeacupShape transform="translate(110 144)" />
      <CoinShape transform="translate(112 36) scale(0.95)" />
      <CoinShape transform="translate(66 50) rotate(-24) scale(0.55)" />
      <CoinShape transform="translate(160 50) rotate(70) scale(0.45)" />
    </>
  ),
  message: (
    <>
      <LeafShape transform="translate(76 146) rotate(-70) scale(1.1)" />
      <LeafShape transform="translate(76 144) rotate(-32) scale(0.95)" />
      <LeafShape transform="translate(144 146) rotate(56)" />
      <TextedPhoneShape transform="translate(110 149)" />
    </>
  ),
  gift: (
    <>
      <LeafShape transform="translate(62 146) rotate(-66)" />
      <LeafShape transform="translate(64 144) rotate(-26) scale(0.85)" />
      <CoinShape transform="translate(82 86) rotate(-20) scale(0.7)" />
      <CoinShape transform="translate(115 80) scale(0.95)" />
      <CoinShape transform="translate(78 42) rotate(40) scale(0.55)" />
      <GiftBoxShape transform="translate(104 148)" />
      <GiftLidShape transform="translate(146 58) rotate(34) scale(0.92)" />
      <CoinShape transform="translate(164 134) rotate(20) scale(0.55)" />
    </>
  ),
  friends: (
    <>
      <LeafShape transform="translate(46 146) rotate(-52) scale(0.85)" />
      <LeafShape transform="translate(176 146) rotate(52) scale(0.85)" />
      <PaperCupShape transform="translate(64 147) rotate(8)" />
      <IcedMatchaShape transform="translate(157 147) rotate(-8)" />
      <CoinShape transform="translate(111 25) scale(0.72)" />
    </>
  ),
  bag: (
    <>
      <LeafShape transform="translate(66 146) rotate(-66)" />
      <LeafShape transform="translate(68 144) rotate(-28) scale(0.9)" />
      <LeafShape transform="translate(154 146) rotate(54) scale(0.9)" />
      <PaperBagShape transform="translate(110 149)" />
    </>
  ),
  receipt: (
    <>
      <LeafShape transform="translate(58 146) rotate(-58) scale(0.9)" />
      <ReceiptShape transform="translate(96 146) rotate(-6)" />
      <IcedMatchaShape transform="translate(162 150) scale(0.74)" />
    </>
  ),
  card: (
    <>
      <LeafShape transform="translate(62 148) rotate(-68)" />
      <CoinShape transform="translate(146 40) rotate(16) scale(0.75)" />
      <MemberCardShape transform="translate(110 96) rotate(-7)" />
      <CoinShape transform="translate(172 136) rotate(-20) scale(0.52)" />
    </>
  ),
}

export type SceneName = keyof typeof SCENES

interface Props {
  scene: SceneName
  width: number
}

/** A decorative drawing for a matcha-green background. */
export const Illustration = memo(function Illustration({
  scene,
  width,
}: Props) {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Circle cx={110} cy={80} r={74} fill={ART_COLORS.halo} />
        <Ellipse cx={110} cy={149} rx={86} ry={8} fill={ART_COLORS.shadow} />
        {SCENES[scene]}
        <SparkleShape transform="translate(24 66)" />
        <SparkleShape transform="translate(46 22) scale(0.6)" />
        <SparkleShape transform="translate(194 26) scale(0.8)" />
        <SparkleShape transform="translate(204 98) scale(0.55)" />
      </Svg>
    </View>
  )
})
