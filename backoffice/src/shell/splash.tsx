import { BrandMark } from '../components/brand-mark'

export function Splash() {
  return (
    <div className="grid h-dvh animate-pulse place-items-center">
      <BrandMark size={64} />
    </div>
  )
}
