// The field rules that several forms share. The server applies the same limits.
import { z } from "zod"

const MAX_URL_LENGTH = 2048
const RESERVED_SLUGS = ["api", "admin", "app"]
// A colon that is followed by a port number does not end a scheme.
const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:(?!\d+(?:[/?#]|$))/i
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#]+(?:[/?#].*)?$/i

/** Turns `example.org/x` into `https://example.org/x`. */
export function addMissingScheme(text: string): string {
  return SCHEME_PATTERN.test(text) ? text : `https://${text}`
}

export const webUrlSchema = z
  .string()
  .trim()
  .min(1, { error: "Enter a web address", abort: true })
  .regex(/[.:]/, { error: "Enter a web address, like example.org", abort: true })
  .overwrite(addMissingScheme)
  .regex(/^https?:/i, { error: "Use an address that starts with http:// or https://", abort: true })
  .regex(WEB_URL_PATTERN, "Enter a web address, like example.org")
  .max(MAX_URL_LENGTH, "Use an address of at most 2,048 characters")

export const slugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9-]{3,40}$/, "Use 3 to 40 letters, numbers or hyphens")
  .refine((slug) => !RESERVED_SLUGS.includes(slug), "That name is reserved")

export const passwordSchema = z
  .string()
  .min(4, "Use at least 4 characters")
  .max(128, "Use at most 128 characters")

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`)
}

/** Parses a blank text field as null, and any other text with `schema`. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === "" ? null : text))
    .pipe(schema.nullable())
}
