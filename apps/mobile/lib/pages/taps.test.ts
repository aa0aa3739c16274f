import type { SavedBlock } from "./blocks"
import { listTapTargets } from "./taps"

function createTotal(destination_url: string, tap_count: number) {
  return { block_id: "1", destination_url, tap_count }
}

test("a button keeps the taps of its earlier address", () => {
  const data = { label: "Shop", url: "https://new.example/" }
  const totals = [createTotal("https://old.example/", 2), createTotal(data.url, 3)]

  expect(listTapTargets([{ id: "1", type: "link_button", data }], totals)).toEqual([
    { blockId: "1", label: "Shop", tapCount: 5 },
  ])
})

test("each social icon has its own count", () => {
  const profiles = [
    { network: "x" as const, url: "https://x.com/a" },
    { network: "github" as const, url: "https://github.com/a" },
  ]
  const totals = [createTotal("https://github.com/a", 4)]

  expect(
    listTapTargets([{ id: "1", type: "social_icons", data: { profiles } }], totals),
  ).toMatchObject([
    { label: "X", tapCount: 0 },
    { label: "GitHub", tapCount: 4 },
  ])
})

test("blocks without a link are left out", () => {
  const blocks: SavedBlock[] = [
    { id: "1", type: "heading", data: { text: "Shows" } },
    { id: "2", type: "image", data: { path: "a.webp" } },
  ]

  expect(listTapTargets(blocks, [])).toEqual([])
})
