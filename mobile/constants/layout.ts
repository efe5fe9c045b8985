export const GUTTER = 16
export const GAP = 12
export const TAB_PILL_HEIGHT = 64

/** Windows narrower than this use the compact layouts. */
export const COMPACT_WIDTH = 360
