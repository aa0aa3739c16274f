import * as ExpoSpeech from "expo-speech"

import { speech } from "./speech"

jest.mock("expo-speech", () => ({ speak: jest.fn() }))

function startSpeaking() {
  const completion = speech.speak("Hello", { voice: "anna", rate: 1.5 })
  return { completion, options: jest.mocked(ExpoSpeech.speak).mock.lastCall![1]! }
}

test("speak passes the voice and the rate", () => {
  expect(startSpeaking().options).toMatchObject({ voice: "anna", rate: 1.5 })
})

test.each(["onDone", "onStopped"] as const)("speak resolves at %s", async (callbackName) => {
  const { completion, options } = startSpeaking()
  options[callbackName]!()

  await expect(completion).resolves.toBeUndefined()
})

test("speak rejects with the engine's error", async () => {
  const { completion, options } = startSpeaking()
  options.onError!(new Error("voice not found"))

  await expect(completion).rejects.toThrow("voice not found")
})
