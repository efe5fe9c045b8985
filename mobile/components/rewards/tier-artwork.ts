import type { Tier } from '@second-steep/domain/coins'
import type { PathProps } from 'react-native-svg'

interface TierArtwork {
  rimColor: string
  faceColor: string
  rotationDegrees: number
  paths: PathProps[]
}

const createStroke = (d: string, stroke: string, strokeWidth: number) => ({
  d,
  stroke,
  strokeWidth,
  fill: 'none',
})

/** Medallions on a 48 × 48 grid, with the same colours in both schemes. */
export const TIER_ARTWORK: Record<Tier, TierArtwork> = {
  sprout: {
    rimColor: '#9CCB86',
    faceColor: '#EDF7E2',
    rotationDegrees: 0,
    paths: [
      // Stem
      createStroke('M23.6 35C23.9 31.5 23.4 28 24.8 23.6', '#2F7A47', 2),
      createStroke('M23.8 29.5C23.4 27.8 22.6 26.6 21.4 25.6', '#2F7A47', 1.7),
      // Leaves and their midribs
      {
        d: 'M24.5 24.4C22.9 16.9 28 11.4 37 11.6C37.6 19.8 32.6 25.4 24.5 24.4Z',
        fill: '#2F7A47',
      },
      {
        d: 'M22.6 26.8C15.9 28.2 11.2 24.2 10.8 17.2C18.2 16.4 23 20.4 22.6 26.8Z',
        fill: '#6DB356',
      },
      createStroke('M26.6 22C28.2 19.2 30.4 17 33 15.4', '#CDE9B8', 0.9),
      createStroke('M20.6 25C19 22.9 17 21.3 14.6 20.2', '#EDF7E2', 0.9),
      // Soil
      {
        d: 'M14.6 37.4C17.4 32.2 30 32.2 32.8 37.4C28 39.6 19.4 39.6 14.6 37.4Z',
        fill: '#7A4E2B',
      },
    ],
  },
  whisk: {
    rimColor: '#A9CE7B',
    faceColor: '#3F7D46',
    rotationDegrees: 24,
    paths: [
      // Outer tines, in mirrored pairs
      createStroke(
        'M21 28C19.6 23.6 14 20.4 14 14.6C14 11.6 15.6 10.2 17.2 10.8M27 28C28.4 23.6 34 20.4 34 14.6C34 11.6 32.4 10.2 30.8 10.8',
        '#FBEFCB',
        1.1,
      ),
      createStroke(
        'M22 28C21.2 23.4 17 19.8 17 14C17 10.6 18.6 8.9 20.2 9.6M26 28C26.8 23.4 31 19.8 31 14C31 10.6 29.4 8.9 27.8 9.6',
        '#FBEFCB',
        1.1,
      ),
      createStroke(
        'M23 28C22.6 23.2 20.2 19.2 20.2 13.4C20.2 10 21.6 8.2 23 9M25 28C25.4 23.2 27.8 19.2 27.8 13.4C27.8 10 26.4 8.2 25 9',
        '#FBEFCB',
        1.1,
      ),
      // Core
      {
        d: 'M24 12C26.2 15 25.4 21 24.4 28H23.6C22.6 21 21.8 15 24 12Z',
        fill: '#E9CC8A',
      },
      // Handle, bamboo node and binding
      {
        d: 'M20.8 28H27.2V38.8A1.6 1.6 0 0 1 25.6 40.4H22.4A1.6 1.6 0 0 1 20.8 38.8Z',
        fill: '#F3DCA4',
      },
      createStroke('M20.7 33.6H27.3', '#C49A4E', 1.2),
      createStroke('M20.6 27.6H27.4', '#3B2A17', 2),
    ],
  },
  goldSpoon: {
    rimColor: '#F7A737',
    faceColor: '#43280A',
    rotationDegrees: 38,
    paths: [
      // Bowl and handle
      {
        d: 'M24 7C27.9 7 30.4 11.4 30.4 15.4C30.4 18.8 28.4 21 26.2 22.2C25.4 22.7 25.1 23.4 25.1 24.6C25.1 29.6 26.6 34.4 26.6 38.2A2.6 2.6 0 0 1 21.4 38.2C21.4 34.4 22.9 29.6 22.9 24.6C22.9 23.4 22.6 22.7 21.8 22.2C19.6 21 17.6 18.8 17.6 15.4C17.6 11.4 20.1 7 24 7Z',
        fill: '#FCC96B',
      },
      {
        d: 'M24 8.8C26.8 8.8 28.7 12.3 28.7 15.3C28.7 18.3 26.6 20.4 24 20.4C21.4 20.4 19.3 18.3 19.3 15.3C19.3 12.3 21.2 8.8 24 8.8Z',
        fill: '#E8951F',
      },
      createStroke('M21.2 15.4C21.2 13.6 21.9 12 23 11.1', '#FFF3D6', 1.2),
      // Sparkles
      {
        d: 'M9.5 20.8Q12.4 23.3 15.2 21.5Q12.7 24.4 14.5 27.2Q11.6 24.7 8.8 26.5Q11.3 23.6 9.5 20.8Z',
        fill: '#FFF3D6',
      },
      {
        d: 'M32.2 24.7Q34.3 26.5 36.3 25.2Q34.5 27.3 35.8 29.3Q33.7 27.5 31.7 28.8Q33.5 26.7 32.2 24.7Z',
        fill: '#FCC96B',
      },
    ],
  },
}
