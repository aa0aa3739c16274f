import { fireEvent, screen } from "@testing-library/react-native"

import { createPickedImage } from "@/dev/fakes/photo-library"
import { convertToBlockValues, describeBlock } from "@/lib/pages/blocks"
import {
  createPageContext,
  openPageEditor,
  type PageTestContext,
  savePage,
  setSwitch,
} from "@/testing/pages"
import { fillField, pressButton } from "@/testing/render-app"

let context: PageTestContext

beforeEach(async () => {
  context = await createPageContext()
  await openPageEditor(context)
})

function getSavedBlockTitles() {
  return context
    .getSavedPage()
    .blocks.map((block) => describeBlock(convertToBlockValues(block)).title)
}

async function startBlock(type: string) {
  await pressButton("Add a block")
  await pressButton(new RegExp(`^${type}`))
}

test.each([
  ["Text", { Text: "Folk duo" }, { text: "Folk duo" }],
  [
    "Link button",
    { Label: "Shop", "Web address": "example.org/shop " },
    { label: "Shop", url: "https://example.org/shop" },
  ],
  ["Video", { "Web address": "vimeo.com/1" }, { url: "https://vimeo.com/1", title: null }],
  ["Contact", { Name: "Ada", Phone: "+44 20 7946" }, { name: "Ada", phone: "+44 20 7946" }],
])("a new %s block is saved last", async (type, fields, expectedData) => {
  await startBlock(type)
  for (const [label, text] of Object.entries(fields)) await fillField(label, text)
  await pressButton("Done")
  await savePage()

  expect(context.getSavedPage().blocks[3]?.data).toMatchObject(expectedData)
})

test("a removed social profile is not saved", async () => {
  await startBlock("Social icons")
  await pressButton("Add TikTok")
  await pressButton("Add GitHub")
  await fillField("GitHub", "@ada")
  await pressButton("Remove TikTok")
  await pressButton("Done")
  await savePage()

  expect(context.getSavedPage().blocks[3]?.data).toEqual({
    profiles: [{ network: "github", url: "https://github.com/ada" }],
  })
})

test("a social block that moved takes further profiles", async () => {
  await startBlock("Social icons")
  await pressButton("Add TikTok")
  await fillField("TikTok", "@ada")
  await pressButton("Move up")
  await pressButton("Add GitHub")
  await fillField("GitHub", "@ada")
  await pressButton("Done")
  await savePage()

  expect(context.getSavedPage().blocks[2]?.data).toMatchObject({
    profiles: [{ network: "tiktok" }, { network: "github" }],
  })
})

test("an image block is saved with its upload", async () => {
  context.services.photoLibrary.nextImage = createPickedImage(new Uint8Array(8))
  await startBlock("Image")
  await pressButton("Choose image")
  await screen.findByRole("button", { name: "Remove image" })
  await pressButton("Done")
  await savePage()

  expect(context.getSavedPage().blocks[3]?.data).toMatchObject({ path: expect.any(String) })
})

test("a divider is added without a form", async () => {
  await startBlock("Divider")
  await savePage()

  expect(getSavedBlockTitles()).toEqual(["Shows", "Tickets", "Thanks", "Divider"])
})

test("a video file plays in its form", async () => {
  await startBlock("Video")
  await fillField("Web address", "example.org/live.mp4")

  expect(await screen.findByLabelText("Video")).toHaveTextContent("https://example.org/live.mp4")
})

test("a new block that is left blank is dropped", async () => {
  await startBlock("Heading")
  await pressButton("Done")

  expect(screen.getAllByTestId("block-row")).toHaveLength(3)
})

test("a block moved in its sheet keeps its id and its edit", async () => {
  const [first, second, third] = context.getSavedPage().blocks
  await pressButton(/^Tickets/)
  await fillField("Label", "Buy tickets")
  await pressButton("Move up")
  await pressButton("Done")
  await savePage()

  const edited = { ...second, data: { ...second!.data, label: "Buy tickets" } }
  expect(context.getSavedPage().blocks).toEqual([edited, first, third])
})

test("a screen reader's action moves a block", async () => {
  const row = await screen.findByRole("button", { name: /^Shows/ })
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "moveDown" } })
  await savePage()

  expect(getSavedBlockTitles()).toEqual(["Tickets", "Shows", "Thanks"])
})

test("a deleted block is not saved", async () => {
  await pressButton(/^Tickets/)
  await pressButton("Delete block")
  await savePage()

  expect(getSavedBlockTitles()).toEqual(["Shows", "Thanks"])
})

test("Undo restores a deleted block at its index", async () => {
  const { blocks } = context.getSavedPage()
  await pressButton(/^Tickets/)
  await pressButton("Delete block")
  await pressButton("Undo")
  await savePage()

  expect(context.getSavedPage().blocks).toEqual(blocks)
})

test("a hidden block is marked in its row", async () => {
  await pressButton(/^Tickets/)
  await setSwitch("Hide", true)
  await pressButton("Done")

  expect(screen.getByRole("button", { name: /^Tickets/ })).toHaveTextContent(/Hidden/)
})

test("a block's schedule is saved", async () => {
  await pressButton(/^Tickets/)
  await setSwitch("Schedule", true)
  await fillField("Start time", "2099-03-01T09:00:00.000Z")
  await pressButton("Done")
  await savePage()

  expect(context.getSavedPage().blocks[1]?.start_at).toBe("2099-03-01T09:00:00.000Z")
})

test("Save opens the block that is invalid", async () => {
  await pressButton(/^Tickets/)
  await fillField("Web address", "tickets")
  await pressButton("Done")
  await pressButton("Save")

  expect(await screen.findByLabelText("Web address")).toHaveDisplayValue("tickets")
})
