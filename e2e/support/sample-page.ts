// A ten-block page that has every block type, for the checks and screenshots of public pages.
import type { Schemas } from "@/services/api/types"

import { type Account, createUniqueSlug, getDemoAccount } from "./server"

export async function createSamplePage(
  account: Account,
  fields: Partial<Schemas["PageCreate"]> = {},
): Promise<Schemas["PageResponse"]> {
  const blocks = buildSampleBlocks(await uploadDemoPicture(account))
  return account.api.post("/api/pages", {
    body: { slug: createUniqueSlug("sample"), title: "Night Lanterns", blocks, ...fields },
  })
}

async function uploadDemoPicture(account: Account): Promise<string> {
  const { api } = await getDemoAccount()
  const { items } = await api.get("/api/pages", { query: { search: "fern-cafe" } })
  const cafe = await api.get("/api/pages/{page_id}", { path: { page_id: items[0]!.id } })
  const { path } = cafe.blocks.find((block) => block.type === "image")!.data
  const picture = await fetch(new URL(`/app/media/${path}`, cafe.short_url))
  const body = new FormData()
  body.append("file", await picture.blob(), path)
  return (await account.api.post("/api/media", { body })).path
}

function buildSampleBlocks(imagePath: string): Schemas["PageCreate"]["blocks"] {
  const networks = ["instagram", "tiktok", "youtube", "spotify", "bandcamp"] as const
  return [
    { type: "text", data: { text: "Folk duo. New album out now." } },
    {
      type: "social_icons",
      data: {
        profiles: networks.map((network) => ({ network, url: `https://example.org/${network}` })),
      },
    },
    {
      type: "link_button",
      data: { label: "Listen to Low Tide", url: "https://example.org/album" },
    },
    { type: "link_button", data: { label: "Tour dates", url: "https://example.org/tour" } },
    {
      type: "video_embed",
      data: { url: "https://youtu.be/LowTideLive?t=1m30s", title: "Live at the Harbour" },
    },
    { type: "heading", data: { text: "From the road" } },
    { type: "image", data: { path: imagePath, alt: "Sunrise over green hills" } },
    {
      type: "video_embed",
      data: { url: "https://open.spotify.com/album/LowTideLowTideLowTide0", title: "Low Tide" },
    },
    { type: "divider" },
    {
      type: "contact",
      data: {
        name: "Ida Marsh",
        job_title: "Bookings",
        organization: "Harbour Artists",
        phone: "+44 20 7946 0142",
        email: "ida@example.org",
      },
    },
  ]
}
