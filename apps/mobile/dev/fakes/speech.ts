import type { Speech, SpeechOptions } from "@/services/speech"

type FakeSpeech = Speech & {
  utterances: (SpeechOptions & { text: string })[]
  isSpeaking: boolean
}

/** Speaks until it is stopped. */
export function createFakeSpeech(): FakeSpeech {
  let endUtterance = () => {}
  const speech: FakeSpeech = {
    utterances: [],
    isSpeaking: false,
    listVoices: async () => [
      { identifier: "en-gb-daniel", name: "Daniel", language: "en-GB" },
      { identifier: "de-de-anna", name: "Anna", language: "de-DE" },
    ],
    speak(text, options) {
      speech.utterances.push({ text, ...options })
      speech.isSpeaking = true
      return new Promise((resolve) => (endUtterance = resolve))
    },
    async stop() {
      speech.isSpeaking = false
      endUtterance()
    },
  }
  return speech
}
