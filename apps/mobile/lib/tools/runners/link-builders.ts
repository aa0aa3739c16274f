import { buildMailtoUrl } from "@/lib/qr/mailto"
import { emailSchema } from "@/lib/schemas/email"
import { applyUtmParameters, type UtmParameters } from "@/lib/utm"

import { InputError, rejectCharacters } from "../input-error"
import { createTextResult, type ToolResult } from "../result"

const YOUTUBE_PATH_PATTERN = /^\/(?:(?:embed|live|shorts|v)\/)?([^/]+)\/?$/
const CLOCK_TIME_PATTERN = /^(?:(\d{1,3}):(?=[0-5]?\d:))?(\d{1,4}):([0-5]\d)$/
const UNIT_TIME_PATTERN = /^(?:(\d{1,3})h)?(?:(\d{1,4})m)?(?:(\d{1,6})s?)?$/i

export function buildUtmLink({ url, ...parameters }: UtmParameters & { url: string }): ToolResult {
  // A blank field keeps the parameter that the address already has.
  const filledEntries = Object.entries(parameters).filter(([, value]) => value !== "")
  return createTextResult("link", applyUtmParameters(url, Object.fromEntries(filledEntries)))
}

export function buildWhatsAppLink(values: { phone: string; message: string }): ToolResult {
  // \p{Cf} covers the direction marks around a number that is copied from a contact.
  rejectCharacters("phone", values.phone, /[^\d\s+()./\p{Pd}\p{Cf}]/u, "part of a phone number")
  const digits = values.phone.replace(/\(0\)|\D/g, "").replace(/^00/, "")
  if (digits.startsWith("0")) {
    throw new InputError("phone", "Start with the country code instead of 0, like +49")
  }
  if (digits.length < 7 || digits.length > 15) {
    throw new InputError("phone", "A number has 7 to 15 digits with its country code")
  }
  const query = values.message === "" ? "" : `?text=${encodeURIComponent(values.message)}`
  return createTextResult("link", `https://wa.me/${digits}${query}`)
}

export function buildMailtoLink(
  values: Record<"to" | "cc" | "bcc" | "subject" | "body", string>,
): ToolResult {
  const url = buildMailtoUrl(joinAddresses("to", values.to), {
    cc: joinAddresses("cc", values.cc),
    bcc: joinAddresses("bcc", values.bcc),
    subject: values.subject,
    body: values.body,
  })
  // RFC 6068 separates addresses with a literal comma, and allows both characters in any field.
  return createTextResult("link", url.replace(/%2C|%40/g, decodeURIComponent))
}

export function buildTimestampLink(values: { url: string; time: string }): ToolResult {
  if (!URL.canParse(values.url)) throw new InputError("url", "Enter the link of a video")
  const url = new URL(values.url)
  const seconds = parseTime(values.time)
  const host = url.hostname.toLowerCase().replace(/^(www|m|music|player)\./, "")

  if (["youtu.be", "youtube.com", "youtube-nocookie.com"].includes(host)) {
    const videoId = url.searchParams.get("v") ?? YOUTUBE_PATH_PATTERN.exec(url.pathname)?.[1]
    if (videoId && /^[\w-]{11}$/.test(videoId)) {
      return createTextResult("link", `https://youtu.be/${videoId}?t=${seconds}`)
    }
  }
  if (host === "vimeo.com" && /\/\d+/.test(url.pathname)) {
    url.hash = `t=${seconds}s`
    return createTextResult("link", url.href)
  }
  if (host === "twitch.tv" && url.pathname.startsWith("/videos/")) {
    const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60]
    url.searchParams.set("t", `${hours}h${minutes}m${seconds % 60}s`)
    return createTextResult("link", url.href)
  }
  throw new InputError("url", "Enter the link of one video on YouTube, Vimeo or Twitch")
}

function joinAddresses(fieldName: string, list: string): string {
  const addresses = list.split(/[\s,;]+/).filter(Boolean)
  const invalidAddress = addresses.find((address) => !emailSchema.safeParse(address).success)
  if (invalidAddress) throw new InputError(fieldName, `“${invalidAddress}” isn’t an email address`)
  return addresses.join(",")
}

/** Returns the seconds in "1:02:03", "62:03", "1h2m3s" or "3723". */
function parseTime(text: string): number {
  const compactText = text.replace(/\s/g, "")
  const match = CLOCK_TIME_PATTERN.exec(compactText) ?? UNIT_TIME_PATTERN.exec(compactText)
  if (!match) throw new InputError("time", "Enter a time like 1:30, 1:02:30 or 90")
  const [, hours = 0, minutes = 0, seconds = 0] = match
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)
}
