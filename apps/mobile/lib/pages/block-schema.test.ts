import { blockSchema, type BlockValues } from "./block-schema"
import { createBlock, getBlockProblem } from "./blocks"
import type { SocialNetwork } from "./social-networks"

function createProfileBlock(network: SocialNetwork, url: string) {
  return createBlock("1", "social_icons", { profiles: [{ network, url }] })
}

test.each<[SocialNetwork, string, string]>([
  ["instagram", "@night.lanterns", "https://www.instagram.com/night.lanterns"],
  ["tiktok", "lanterns ", "https://www.tiktok.com/@lanterns"],
  ["instagram", "instagram.com/lanterns", "https://instagram.com/lanterns"],
  ["bandcamp", "lanterns.bandcamp.com", "https://lanterns.bandcamp.com"],
  ["email", "band+gigs@example.org", "mailto:band+gigs@example.org"],
])("the %s profile %j is saved as %s", (network, text, url) => {
  expect(blockSchema.parse(createProfileBlock(network, text)).data).toEqual({
    profiles: [{ network, url }],
  })
})

test("a profile's error has the path of its own field", () => {
  const { error } = blockSchema.safeParse(createProfileBlock("email", "band"))

  expect(error?.issues[0]?.path).toEqual(["data", "profiles", 0, "url"])
})

test.each<[BlockValues, string]>([
  [createBlock("1", "heading", { text: " " }), "Enter a heading"],
  [createBlock("1", "text", { text: "a".repeat(2001) }), "Use at most 2000 characters"],
  [createBlock("1", "link_button", { label: "Go", url: "javascript:alert(1)" }), "http://"],
  [createBlock("1", "image"), "Choose an image"],
  [createBlock("1", "social_icons"), "Add a profile"],
  [createBlock("1", "video_embed", { url: "example.org/watch" }), "Use a YouTube"],
  [createBlock("1", "contact", { name: "Ada", phone: "call me" }), "Enter a phone number"],
])("invalid block %# has the expected problem", (block, expectedText) => {
  expect(getBlockProblem(block)).toContain(expectedText)
})

test("a schedule must end after it starts", () => {
  const schedule = { start_at: "2027-03-01T10:00:00Z", end_at: "2027-03-01T11:00:00+02:00" }

  expect(getBlockProblem({ ...createBlock("1", "divider"), ...schedule })).toBe(
    "Choose an end that is after the start",
  )
})
