import { clearSharedPayloads, getSharedPayloads } from "expo-sharing"
import { AppState } from "react-native"

import { incomingShares } from "./incoming-shares"

jest.mock("expo-sharing", () => ({ getSharedPayloads: jest.fn(), clearSharedPayloads: jest.fn() }))

function setPendingShare(...values: string[]) {
  const payloads = values.map((value) => ({ value, shareType: "url" as const }))
  jest.mocked(getSharedPayloads).mockReturnValue(payloads)
}

function activateApp() {
  jest.mocked(AppState.addEventListener).mock.lastCall![1]("active")
}

beforeEach(() => {
  setPendingShare()
  jest.mocked(clearSharedPayloads).mockImplementation(() => setPendingShare())
})

test("the share that launched the app is delivered once", () => {
  const listener = jest.fn()
  setPendingShare("https://example.org/")
  incomingShares.subscribe(listener)
  activateApp()

  expect(listener.mock.calls).toEqual([["https://example.org/"]])
})

test("a later share is delivered when the app becomes active", () => {
  const listener = jest.fn()
  incomingShares.subscribe(listener)
  setPendingShare("https://example.org/")
  activateApp()

  expect(listener.mock.calls).toEqual([["https://example.org/"]])
})

test("a build without the share extension delivers nothing", () => {
  const listener = jest.fn()
  jest.mocked(getSharedPayloads).mockImplementation(() => {
    throw new Error("App group id is missing")
  })
  incomingShares.subscribe(listener)

  expect(listener).not.toHaveBeenCalled()
})
