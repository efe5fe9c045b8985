import { useEffect } from 'react'
import { create } from 'zustand'

import { usePreferences } from './preferences.store'

const CHIME_INTERVAL_MS = 5000
const NOTE_FREQUENCIES_HZ = [784, 988, 1319]
const NOTE_SPACING_SECONDS = 0.14
const NOTE_DURATION_SECONDS = 0.9

let audioContext: AudioContext | undefined

/** Browsers block audio until the page has received a click. */
export const useIsAudioBlocked = create(() => true)

function unblockAudio(): void {
  const context = (audioContext ??= new AudioContext())
  context.onstatechange = () =>
    useIsAudioBlocked.setState(context.state !== 'running')
  void context.resume()
}

function playNote(context: AudioContext, frequency: number, startTime: number) {
  const endTime = startTime + NOTE_DURATION_SECONDS
  const oscillator = new OscillatorNode(context, { frequency })
  const envelope = new GainNode(context)
  envelope.gain.setValueAtTime(0.3, startTime)
  envelope.gain.exponentialRampToValueAtTime(0.001, endTime)
  oscillator.connect(envelope).connect(context.destination)
  oscillator.start(startTime)
  oscillator.stop(endTime)
}

function playChime(): void {
  if (!audioContext) return
  for (const [noteIndex, frequency] of NOTE_FREQUENCIES_HZ.entries()) {
    const delaySeconds = noteIndex * NOTE_SPACING_SECONDS
    playNote(audioContext, frequency, audioContext.currentTime + delaySeconds)
  }
}

/** Repeats the chime until `newOrderCount` is 0. */
export function useNewOrderChime(newOrderCount: number): void {
  const isSoundOn = usePreferences((preferences) => preferences.isSoundOn)
  const isAudioBlocked = useIsAudioBlocked()

  useEffect(() => {
    if (navigator.userActivation.hasBeenActive) unblockAudio()
    document.addEventListener('click', unblockAudio)
    return () => document.removeEventListener('click', unblockAudio)
  }, [])

  useEffect(() => {
    if (newOrderCount === 0 || !isSoundOn || isAudioBlocked) return
    playChime()
    const timer = setInterval(playChime, CHIME_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [newOrderCount, isSoundOn, isAudioBlocked])
}
