// The page editor's values, and their conversion from and to the API.
import type { Control, UseFormReturn } from "react-hook-form"
import { z } from "zod"

import { allowBlank, createTextSchema, slugSchema } from "@/lib/schemas/fields"
import { passwordChangeSchema } from "@/lib/schemas/password-change"
import type { Schemas } from "@/services/api/types"

import { blockSchema } from "./block-schema"
import { convertToBlockValues } from "./blocks"
import { DEFAULT_THEME } from "./theme"
import type { PageTheme } from "./theme-presets"

export const MAX_BLOCK_COUNT = 100
export const PLACEHOLDER_TITLE = "Your page"

const titleSchema = createTextSchema(120).min(1, "Enter a title")

export const pageFormSchema = z.object({
  title: titleSchema,
  slug: allowBlank(slugSchema),
  avatar_path: allowBlank(z.string()),
  blocks: z.array(blockSchema).max(MAX_BLOCK_COUNT, `Use at most ${MAX_BLOCK_COUNT} blocks`),
  // The design controls produce valid values only.
  theme: z.custom<PageTheme>(),
  seo_title: allowBlank(createTextSchema(200)),
  seo_description: allowBlank(createTextSchema(300)),
  seo_image_path: allowBlank(z.string()),
  password: passwordChangeSchema,
  sensitive: z.boolean(),
})

export type PageFormValues = z.input<typeof pageFormSchema>
export type PageFormOutput = z.output<typeof pageFormSchema>
export type PageForm = UseFormReturn<PageFormValues, unknown, PageFormOutput>
export type PageControl = Control<PageFormValues, unknown, PageFormOutput>

export function convertToFormValues(page: Partial<Schemas["PageCreate"]>): PageFormValues {
  return {
    title: page.title ?? "",
    slug: page.slug ?? "",
    avatar_path: page.avatar_path ?? "",
    blocks: (page.blocks ?? []).map(convertToBlockValues),
    theme: { ...DEFAULT_THEME, ...page.theme },
    seo_title: page.seo_title ?? "",
    seo_description: page.seo_description ?? "",
    seo_image_path: page.seo_image_path ?? "",
    password: "",
    sensitive: page.sensitive ?? false,
  }
}

export type PreviewContent = { content: Schemas["PageContent"]; unfinishedBlockCount: number }

/** Returns what can be rendered of `values`, which need not be valid yet. */
export function getPreviewContent(values: PageFormValues): PreviewContent {
  const blocks = values.blocks.flatMap((block) => blockSchema.safeParse(block).data ?? [])
  const title = titleSchema.safeParse(values.title).data ?? PLACEHOLDER_TITLE
  return {
    content: { title, blocks, theme: values.theme, avatar_path: values.avatar_path || null },
    unfinishedBlockCount: values.blocks.length - blocks.length,
  }
}

export type PageDraft = { values: PageFormValues; isPasswordOmitted: boolean }

/** Returns the form of `values` that may be stored unencrypted: it never holds a password. */
export function createDraft(values: PageFormValues): PageDraft {
  const isPasswordOmitted = Boolean(values.password)
  return { values: isPasswordOmitted ? { ...values, password: "" } : values, isPasswordOmitted }
}
