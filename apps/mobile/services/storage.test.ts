import { setItemAsync } from "expo-secure-store"

import { secureStorage } from "./storage"

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
jest.mock("expo-secure-store", () => ({ setItemAsync: jest.fn() }))

test("secure storage writes to the keychain", async () => {
  await secureStorage.setItem("session", "token")

  expect(setItemAsync).toHaveBeenCalledWith("session", "token")
})
