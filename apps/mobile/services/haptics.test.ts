import { notificationAsync } from "expo-haptics"

import { haptics } from "./haptics"

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}))

test.each(["success", "error"])("%s plays the system's pattern of that name", (kind) => {
  haptics.play(kind)

  expect(notificationAsync).toHaveBeenLastCalledWith(kind)
})
