import { type PropsWithChildren, useDeferredValue } from 'react'

/** Mounts `children` after the screen's first frame, so its transition starts sooner. */
export function DeferredContent({ children }: PropsWithChildren) {
  const isReady = useDeferredValue(true, false)
  return isReady ? children : null
}
