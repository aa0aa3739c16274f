import type { Speech } from "@/services/speech"

export const browserSpeech: Speech = {
  listVoices: async () =>
    speechSynthesis
      .getVoices()
      .map(({ voiceURI, name, lang }) => ({ identifier: voiceURI, name, language: lang })),
  speak: (text, { voice, rate }) =>
    new Promise((resolve, reject) => {
      const utterance = new SpeechSynthesisUtterance(text)
      utterance.voice =
        speechSynthesis.getVoices().find(({ voiceURI }) => voiceURI === voice) ?? null
      utterance.rate = rate
      utterance.onend = () => resolve()
      utterance.onerror = ({ error }) =>
        error === "interrupted" || error === "canceled" ? resolve() : reject(new Error(error))
      speechSynthesis.speak(utterance)
    }),
  stop: async () => speechSynthesis.cancel(),
}
