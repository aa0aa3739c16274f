import { openAuthSessionAsync } from "expo-web-browser"

import { browser } from "./browser"

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }))

test.each([
  [{ type: "success", url: "waypost://sign-in?code=1" }, "waypost://sign-in?code=1"],
  [{ type: "cancel" }, null],
  [{ type: "dismiss" }, null],
])("an authentication session that ends with %j gives %j", async (result, expected) => {
  openAuthSessionAsync.mockResolvedValue(result)

  expect(await browser.openAuthSession("https://id.example", "waypost://sign-in")).toBe(expected)
})
