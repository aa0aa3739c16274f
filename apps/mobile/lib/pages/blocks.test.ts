import { blockSchema } from "./block-schema"
import { convertToBlockValues, createBlock, getBlockVisibility, type SavedBlock } from "./blocks"

const NOW = new Date("2027-03-02T12:00:00Z")

test.each([
  [{}, "visible"],
  [{ start_at: "2027-03-01T00:00:00Z", end_at: "2027-03-03T00:00:00Z" }, "visible"],
  [{ start_at: "2027-03-03T00:00:00Z" }, "scheduled"],
  [{ end_at: "2027-03-01T00:00:00Z" }, "ended"],
  [{ hidden: true, start_at: "2027-03-03T00:00:00Z" }, "hidden"],
])("a block with %j is %s", (fields, expected) => {
  expect(getBlockVisibility({ ...createBlock("1", "divider"), ...fields }, NOW)).toBe(expected)
})

test.each<SavedBlock>([
  { type: "image", data: { path: "a.webp", alt: null, url: null } },
  { type: "video_embed", data: { url: "https://vimeo.com/1", title: null } },
  { type: "divider", data: {} },
  { type: "social_icons", data: { profiles: [{ network: "email", url: "mailto:a%25b@c.org" }] } },
])("an untouched $type block is saved as it was loaded", (fields) => {
  const block = { id: "1", hidden: true, start_at: null, end_at: null, ...fields }

  expect(blockSchema.parse(convertToBlockValues(block))).toEqual(block)
})
