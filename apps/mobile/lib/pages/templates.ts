// A template leaves addresses and facts blank, so that no sample value can be published.
import type { BlockValues } from "./block-schema"
import { createBlock } from "./blocks"
import { convertToFormValues, type PageFormValues } from "./page-form"
import { DEFAULT_THEME, getPresetTheme } from "./theme"
import type { PageTheme } from "./theme-presets"

export type PageTemplate = {
  theme: PageTheme
  createBlocks: (createId: () => string) => BlockValues[]
}

export const STARTER_TEMPLATES: (PageTemplate & { name: string; description: string })[] = [
  {
    name: "Creator",
    description: "Your latest work, a video and your social profiles",
    theme: getPresetTheme("midnight"),
    createBlocks: (createId) => [
      createBlock(createId(), "text", { text: "Everything I make, in one place." }),
      createBlock(createId(), "link_button", { label: "My latest work" }),
      createBlock(createId(), "link_button", { label: "Join my mailing list" }),
      createBlock(createId(), "video_embed"),
      createBlock(createId(), "social_icons", { profiles: [{ network: "instagram", url: "" }] }),
    ],
  },
  {
    name: "Café",
    description: "Menu, bookings, opening hours and how to find you",
    theme: getPresetTheme("espresso"),
    createBlocks: (createId) => [
      createBlock(createId(), "link_button", { label: "See the menu" }),
      createBlock(createId(), "link_button", { label: "Book a table" }),
      createBlock(createId(), "heading", { text: "Opening hours" }),
      createBlock(createId(), "text"),
      createBlock(createId(), "divider"),
      createBlock(createId(), "contact"),
    ],
  },
  {
    name: "Business card",
    description: "Contact details that people save with one tap",
    theme: getPresetTheme("gallery"),
    createBlocks: (createId) => [
      createBlock(createId(), "contact"),
      createBlock(createId(), "link_button", { label: "Book a meeting" }),
      createBlock(createId(), "social_icons", { profiles: [{ network: "linkedin", url: "" }] }),
    ],
  },
]

export const BLANK_TEMPLATE: PageTemplate = { theme: DEFAULT_THEME, createBlocks: () => [] }

export function applyTemplate(template: PageTemplate, createId: () => string): PageFormValues {
  return {
    ...convertToFormValues({ theme: template.theme }),
    blocks: template.createBlocks(createId),
  }
}
