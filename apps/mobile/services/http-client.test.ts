import Constants from "expo-constants"

import { createHttpClient } from "./http-client"

jest.mock("expo-constants", () => ({ expoConfig: {} }))

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL
  Constants.expoConfig.hostUri = undefined
})

test("a release uses the configured address", () => {
  process.env.EXPO_PUBLIC_API_URL = "https://way.example"

  expect(createHttpClient().defaults.baseURL).toBe("https://way.example")
})

test("development uses the bundler's host", () => {
  Constants.expoConfig.hostUri = "laptop.example:8081"

  expect(createHttpClient().defaults.baseURL).toBe("http://laptop.example:8000")
})

test("a release without an address names the missing setting", () => {
  expect(createHttpClient).toThrow("EXPO_PUBLIC_API_URL")
})
