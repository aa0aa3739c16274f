import { z } from "zod"

// The rules of each block's form. The input is what was typed, and the output is the API's block.
import { emailSchema } from "@/lib/schemas/email"
import { allowBlank, createTextSchema, webUrlSchema } from "@/lib/schemas/fields"

import { getEmbedProvider } from "./embeds"
import { expandUsername, SOCIAL_NETWORK_IDS } from "./social-networks"

export const MAX_PROFILE_COUNT = 12

const optionalTextSchema = allowBlank(createTextSchema(200))
const phoneSchema = createTextSchema(32).regex(
  /^\+?([ ()./-]*\d){3,}[ ()./-]*$/,
  "Enter a phone number, like +44 20 7946 0000",
)
const embedUrlSchema = webUrlSchema.refine(
  (url) => getEmbedProvider(url) !== null,
  "Use a YouTube, Vimeo, Spotify or SoundCloud link, or an https:// video file",
)
const mailtoUrlSchema = emailSchema.transform((address) => `mailto:${encodeURI(address)}`)

const profileSchema = z
  .object({ network: z.enum(SOCIAL_NETWORK_IDS), url: z.string() })
  .transform(({ network, url }, context) => {
    const result =
      network === "email"
        ? mailtoUrlSchema.safeParse(url)
        : webUrlSchema.safeParse(expandUsername(network, url))
    if (result.success) return { network, url: result.data }
    context.addIssue({ code: "custom", path: ["url"], message: result.error.issues[0]?.message })
    return z.NEVER
  })

function defineBlock<Type extends string, Shape extends z.ZodRawShape>(type: Type, data: Shape) {
  return z.object({
    id: z.string(),
    type: z.literal(type),
    data: z.object(data),
    hidden: z.boolean(),
    start_at: z.string().nullable(),
    end_at: z.string().nullable(),
  })
}

export const blockSchema = z
  .discriminatedUnion("type", [
    defineBlock("heading", { text: createTextSchema(120).min(1, "Enter a heading") }),
    defineBlock("text", { text: createTextSchema(2000).min(1, "Enter some text") }),
    defineBlock("link_button", {
      label: createTextSchema(120).min(1, "Enter a label"),
      url: webUrlSchema,
    }),
    defineBlock("image", {
      path: z.string().min(1, "Choose an image"),
      alt: optionalTextSchema,
      url: allowBlank(webUrlSchema),
    }),
    defineBlock("social_icons", {
      profiles: z.array(profileSchema).min(1, "Add a profile").max(MAX_PROFILE_COUNT),
    }),
    defineBlock("divider", {}),
    defineBlock("video_embed", { url: embedUrlSchema, title: optionalTextSchema }),
    defineBlock("contact", {
      name: createTextSchema(120).min(1, "Enter a name"),
      job_title: optionalTextSchema,
      organization: optionalTextSchema,
      phone: allowBlank(phoneSchema),
      email: allowBlank(emailSchema),
      website: allowBlank(webUrlSchema),
      address: optionalTextSchema,
    }),
  ])
  .refine(({ start_at, end_at }) => !start_at || !end_at || new Date(start_at) < new Date(end_at), {
    path: ["end_at"],
    error: "Choose an end that is after the start",
  })

export type BlockValues = z.input<typeof blockSchema>
export type BlockType = BlockValues["type"]
export type BlockData<Type extends BlockType> = Extract<BlockValues, { type: Type }>["data"]
