export interface ScreenBrightness {
  maximizeBrightness(): Promise<void>
  restoreBrightness(): Promise<void>
}
