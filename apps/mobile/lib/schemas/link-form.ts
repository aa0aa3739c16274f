// A link's rules, and the conversion between a link and its editor's values.
import { z } from "zod"

import type { Schemas } from "@/services/api/types"

import { allowBlank, createTextSchema, slugSchema, webUrlSchema } from "./fields"
import { passwordChangeSchema } from "./password-change"

export const MAX_RULE_COUNT = 50
export const MIN_ROTATION_LENGTH = 2
export const MAX_ROTATION_LENGTH = 10
export const MAX_TAG_COUNT = 20
export const MAX_TAG_LENGTH = 40
const MAX_CLICK_LIMIT = 1_000_000_000
const WEIGHT_MESSAGE = "Use a weight from 1 to 100"

/** Text that is not a whole number becomes 0, which every count here rejects. */
export function parseCount(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : 0
}

const countTextSchema = z.string().transform(parseCount)

const rotationEntrySchema = z.object({
  url: webUrlSchema,
  weight: countTextSchema.pipe(z.number().min(1, WEIGHT_MESSAGE).max(100, WEIGHT_MESSAGE)),
})

const ruleSchema = z.object({
  kind: z.enum(["country", "device", "language", "os"]),
  value: z.string(),
  url: webUrlSchema,
})

const clickLimitSchema = countTextSchema.pipe(
  z.number().min(1, "Enter a limit of 1 or more").max(MAX_CLICK_LIMIT, "Enter a smaller limit"),
)

// A schema of its own, because an error in any field of an object skips the object's refinement.
const periodSchema = z
  .object({ start_at: z.string().nullable(), end_at: z.string().nullable() })
  .refine(
    ({ start_at, end_at }) => !start_at || !end_at || Date.parse(start_at) < Date.parse(end_at),
    { path: ["end_at"], error: "Choose an end that is after the start" },
  )

export const linkFormSchema = z
  .object({
    destination_url: webUrlSchema,
    slug: allowBlank(slugSchema),
    title: allowBlank(createTextSchema(200)),
    click_limit: allowBlank(clickLimitSchema),
    fallback_url: allowBlank(webUrlSchema),
    rules: z.array(ruleSchema).max(MAX_RULE_COUNT),
    rotation: z
      .array(rotationEntrySchema)
      .max(MAX_ROTATION_LENGTH)
      .refine(
        ({ length }) => length === 0 || length >= MIN_ROTATION_LENGTH,
        "Add at least 2 destinations",
      ),
    tags: z.array(createTextSchema(MAX_TAG_LENGTH).min(1)).max(MAX_TAG_COUNT),
    password: passwordChangeSchema,
    sensitive: z.boolean(),
    forward_query: z.boolean(),
  })
  .and(periodSchema)

export type LinkFormValues = z.input<typeof linkFormSchema>
export type LinkFormOutput = z.output<typeof linkFormSchema>

export function getLinkFormValues(link: Partial<Schemas["LinkResponse"]>): LinkFormValues {
  return {
    destination_url: link.destination_url ?? "",
    slug: link.slug ?? "",
    title: link.title ?? "",
    start_at: link.start_at ?? null,
    end_at: link.end_at ?? null,
    click_limit: link.click_limit?.toString() ?? "",
    fallback_url: link.fallback_url ?? "",
    rules: link.rules ?? [],
    rotation: link.rotation?.map(({ url, weight }) => ({ url, weight: String(weight) })) ?? [],
    tags: link.tags ?? [],
    password: "",
    sensitive: link.sensitive ?? false,
    forward_query: link.forward_query ?? false,
  }
}
