import { z } from "zod"

import { formatQuantity } from "@/lib/format"
import { createTextSchema, webUrlSchema } from "@/lib/schemas/fields"
// The editor's values, and their conversion to a request and to an image.
import { sliceText } from "@/lib/text"
import type { Schemas } from "@/services/api/types"

import {
  convertToDraft,
  EMPTY_DRAFT,
  type QrContent,
  qrContentSchema,
  type QrDraft,
  type QrTemplate,
} from "./content"
import { getExcessByteCount, type QrArtwork, type QrDesign } from "./design"
import { encodeContent, summarizeContent } from "./encode"
import type { QrCode } from "./qr-code"
import { getScanUrl } from "./scan-url"

export const MAX_NAME_LENGTH = 100
export const MAX_CAPTION_LENGTH = 30

export type QrLink = { id: string; short_url: string; destination_url: string }

export type QrFormValues = Omit<QrDesign, "logo_url"> & {
  name: string
  template: QrTemplate
  payload: QrDraft
  logo: { path: string; url: string } | null
  /** The link of a trackable code, as it is stored. */
  link: QrLink | null
  /** The edited destination of `link`. */
  destination_url: string
}

export type QrSubmission = {
  body: Schemas["QrCodeCreate"]
  artwork: QrArtwork
  /** Set if the link's destination was edited. */
  linkUpdate: { id: string; destination_url: string } | null
}

const EMPTY_VALUES: QrFormValues = {
  name: "",
  template: "url",
  payload: EMPTY_DRAFT,
  fg: "#000000",
  fg2: null,
  gradient_angle: null,
  bg: "#FFFFFF",
  logo: null,
  ecc: "M",
  frame: "none",
  caption: "Scan me",
  link: null,
  destination_url: "",
}

/** `shortUrl` is the address of a link or page. */
export function createNewValues(prefill: {
  name?: string
  shortUrl?: string
  link?: QrLink
}): QrFormValues {
  return {
    ...EMPTY_VALUES,
    name: sliceText(prefill.name ?? "", MAX_NAME_LENGTH),
    payload: { ...EMPTY_DRAFT, url: prefill.shortUrl ? getScanUrl(prefill.shortUrl) : "" },
    link: prefill.link ?? null,
    destination_url: prefill.link?.destination_url ?? "",
  }
}

export function createStoredValues(qrCode: QrCode): QrFormValues {
  const { name, template, fg, fg2, gradient_angle, bg, ecc, frame, caption } = qrCode
  const { logo_path, logo_url, link_id, link } = qrCode
  return {
    name,
    template,
    payload: convertToDraft(qrCode.payload),
    fg,
    fg2,
    gradient_angle,
    bg,
    logo: logo_path && logo_url ? { path: logo_path, url: logo_url } : null,
    ecc,
    frame,
    caption,
    link: link_id && link ? { id: link_id, ...link } : null,
    destination_url: link?.destination_url ?? "",
  }
}

export function getDesign(values: QrFormValues): QrDesign {
  const { fg, fg2, gradient_angle, bg, logo, ecc, frame, caption } = values
  const logo_url = logo?.url ?? null
  return { fg, fg2, gradient_angle, bg, logo_url, ecc: logo ? "H" : ecc, frame, caption }
}

/** Returns the text to encode, or null while the content is incomplete or invalid. */
export function getEncodedText(values: QrFormValues): string | null {
  const content = qrContentSchema.safeParse(values).data
  return content ? encodeContent(content) : null
}

const checkedFieldsSchema = qrContentSchema.and(
  z.object({
    name: createTextSchema(MAX_NAME_LENGTH),
    caption: createTextSchema(MAX_CAPTION_LENGTH),
  }),
)

export const qrFormSchema = z.custom<QrFormValues>().transform((values, context): QrSubmission => {
  function reject(issues: { path: PropertyKey[]; message: string }[]): never {
    for (const { path, message } of issues) context.addIssue({ code: "custom", path, message })
    return z.NEVER
  }

  const fields = checkedFieldsSchema.safeParse(values)
  if (!fields.success) return reject(fields.error.issues)

  const { logo_url, ...design } = getDesign(values)
  const text = encodeContent(fields.data)
  const excessByteCount = getExcessByteCount(text, design.ecc)
  if (excessByteCount > 0) {
    const message = `Too long for a QR code. Remove about ${formatQuantity(excessByteCount, "character")}.`
    return reject([{ path: ["payload", getLongestFieldName(fields.data)], message }])
  }

  const link = values.template === "url" ? values.link : null
  let linkUpdate = null
  if (link && values.destination_url !== link.destination_url) {
    const destination = z.object({ destination_url: webUrlSchema }).safeParse(values)
    if (!destination.success) return reject(destination.error.issues)
    linkUpdate = { id: link.id, ...destination.data }
  }

  return {
    body: {
      ...design,
      ...fields.data,
      name:
        fields.data.name ||
        sliceText(summarizeContent(fields.data).trim(), MAX_NAME_LENGTH) ||
        "QR code",
      logo_path: values.logo?.path ?? null,
      link_id: link?.id ?? null,
    },
    artwork: { ...design, logo_url, text },
    linkUpdate,
  }
})

function getLongestFieldName({ payload }: QrContent): string {
  const lengths = Object.entries(payload).map(([name, value]) => ({
    name,
    length: String(value).length,
  }))
  return lengths.reduce((longest, field) => (field.length > longest.length ? field : longest)).name
}
