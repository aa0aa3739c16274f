import { clipboard } from "./clipboard"

jest.mock("expo-clipboard", () => {
  let contents = ""
  return { getStringAsync: async () => contents, setStringAsync: async (text) => (contents = text) }
})

test("written text is read back", async () => {
  await clipboard.writeText("https://way.example/spring")

  expect(await clipboard.readText()).toBe("https://way.example/spring")
})
