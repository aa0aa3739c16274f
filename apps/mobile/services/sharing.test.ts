import { File } from "expo-file-system"
import { shareAsync } from "expo-sharing"

import { sharing } from "./sharing"

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))

test("sharing a file again shares its new contents", async () => {
  await sharing.shareFile({ name: "links.csv", mimeType: "text/csv", contents: "first" })
  await sharing.shareFile({ name: "links.csv", mimeType: "text/csv", contents: "second" })

  expect(await new File(shareAsync.mock.calls.at(-1)[0]).text()).toBe("second")
})
