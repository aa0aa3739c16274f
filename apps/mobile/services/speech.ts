import { getAvailableVoicesAsync, speak, stop } from "expo-speech"

/** `language` is a BCP 47 tag. */
export type Voice = { identifier: string; name: string; language: string }

/** Without `voice`, the device's default speaks. A `rate` of 1 is the normal speed. */
export type SpeechOptions = { voice?: string; rate: number }

export type Speech = {
  listVoices: () => Promise<Voice[]>
  /** Resolves when the speech has ended or was stopped. */
  speak: (text: string, options: SpeechOptions) => Promise<void>
  stop: () => Promise<void>
}

export const speech: Speech = {
  listVoices: () => getAvailableVoicesAsync(),
  speak: (text, options) =>
    new Promise((resolve, reject) => {
      speak(text, {
        ...options,
        // In the app's own audio session, an iPhone on silent would say nothing.
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      })
    }),
  stop: () => stop(),
}
