import { useEffect } from 'react'
import { create } from 'zustand'

import { usePreferences } from './preferences.store'

const NOTE_SPACING_SECONDS = 0.14
const NOTE_DURATION_SECONDS = 0.9

let audioContext: AudioContext | undefined

/** Browsers block audio until the page has received a click or a key press. */
const useIsAudioBlocked = create(() => true)

function unblockAudio(): void {
  const context = (audioContext ??= new AudioContext())
  context.onstatechange = () =>
    useIsAudioBlocked.setState(context.state !== 'running')
  void context.resume()
}

export function useAudioActivation(): void {
  useEffect(() => {
    if (navigator.userActivation.hasBeenActive) unblockAudio()
    document.addEventListener('click', unblockAudio)
    // At the counter, a barcode scanner's key presses may be the only input.
    document.addEventListener('keyup', unblockAudio)
    return () => {
      document.removeEventListener('click', unblockAudio)
      document.removeEventListener('keyup', unblockAudio)
    }
  }, [])
}

export function useIsAudible(): boolean {
  const isSoundOn = usePreferences((preferences) => preferences.isSoundOn)
  const isAudioBlocked = useIsAudioBlocked()
  return isSoundOn && !isAudioBlocked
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

/** Does nothing while the sound is muted or blocked. */
export function playNotes(frequenciesHz: number[]): void {
  if (audioContext?.state !== 'running') return
  if (!usePreferences.getState().isSoundOn) return
  for (const [noteIndex, frequency] of frequenciesHz.entries()) {
    const delaySeconds = noteIndex * NOTE_SPACING_SECONDS
    playNote(audioContext, frequency, audioContext.currentTime + delaySeconds)
  }
}
