import { formatDateTime } from "@/lib/format"
// Recognises a scanned text, and chooses the action that fits it.
import { createRows, type Row } from "@/lib/tools/result"
import type { FileContents } from "@/services/sharing"

import type { QrTemplate } from "./content"

export type ScanAction = { label: string } & (
  | { type: "open-web"; url: string }
  | { type: "open-app"; url: string }
  | { type: "open-map"; coordinates: string }
  | { type: "copy"; text: string }
  | { type: "share-file"; file: FileContents }
)

export type ParsedScan = {
  template: QrTemplate
  title: string
  details: Row[]
  action: ScanAction | null
}

const PARSERS = [
  parseUrl,
  parseWifi,
  parseVcard,
  parseEvent,
  parseLocation,
  parseEmail,
  parseSms,
  parsePhone,
]

/** Any other scheme, such as javascript: or intent:, is plain text with no action. */
export function parseScan(text: string): ParsedScan {
  for (const parse of PARSERS) {
    const scan = parse(text.trim())
    if (scan) return scan
  }
  return { template: "text", title: "Plain text", details: [], action: null }
}

/** Returns the slug of a short URL on `shortDomain`, or null for any other text. */
export function getShortUrlSlug(text: string, shortDomain: string): string | null {
  const [, host, slug] =
    /^https?:\/\/([^/]+)\/([a-z0-9-]+)\/?(?:[?#]|$)/.exec(text.toLowerCase()) ?? []
  return slug && host === shortDomain ? slug : null
}

function parseUrl(text: string): ParsedScan | null {
  const authority = /^https?:\/\/([^\s/\\?#]+)\S*$/i.exec(text)?.[1]
  if (!authority) return null
  // In https://bank.example@other.example, the host is the part after the last "@".
  const host = authority.slice(authority.lastIndexOf("@") + 1).toLowerCase()
  const url = text.replace(/^https?/i, (scheme) => scheme.toLowerCase())
  return {
    template: "url",
    title: host,
    details: [],
    action: { type: "open-web", label: "Open link", url },
  }
}

function parseWifi(text: string): ParsedScan | null {
  if (!/^WIFI:/i.test(text)) return null
  const fields: Record<string, string> = {}
  for (const [, key, value] of text.slice(5).matchAll(/(\w+):((?:\\.|[^\\;])*)/gs)) {
    fields[key!.toUpperCase()] = value!.replace(/\\(.)/gs, "$1")
  }
  return {
    template: "wifi",
    title: fields.S || "Wi-Fi network",
    details: createRows({ Password: fields.P, Security: fields.P ? fields.T : "None" }),
    action: fields.P ? { type: "copy", label: "Copy password", text: fields.P } : null,
  }
}

function parseVcard(text: string): ParsedScan | null {
  if (!/^BEGIN:VCARD/i.test(text)) return null
  const file = { name: "contact.vcf", mimeType: "text/vcard", contents: `${text}\r\n` }
  return {
    template: "vcard",
    title: readProperty(text, "FN") ?? "Contact",
    details: createRows({
      Company: readProperty(text, "ORG"),
      Phone: readProperty(text, "TEL"),
      Email: readProperty(text, "EMAIL"),
    }),
    action: { type: "share-file", label: "Add to contacts", file },
  }
}

function parseEvent(text: string): ParsedScan | null {
  if (!/^BEGIN:(VEVENT|VCALENDAR)/i.test(text)) return null
  const lines = /^BEGIN:VEVENT/i.test(text)
    ? ["BEGIN:VCALENDAR", "VERSION:2.0", "PRODID:-//Waypost//EN", text, "END:VCALENDAR"]
    : [text]
  const file = {
    name: "event.ics",
    mimeType: "text/calendar",
    contents: `${lines.join("\r\n")}\r\n`,
  }
  const event = text.slice(Math.max(0, text.search(/BEGIN:VEVENT/i)))
  return {
    template: "event",
    title: readProperty(event, "SUMMARY") ?? "Event",
    details: createRows({
      Starts: formatCalendarTime(readProperty(event, "DTSTART")),
      Place: readProperty(event, "LOCATION"),
    }),
    action: { type: "share-file", label: "Add to calendar", file },
  }
}

function parseLocation(text: string): ParsedScan | null {
  const coordinates = /^geo:(-?[\d.]+,-?[\d.]+)/i.exec(text)?.[1]
  if (!coordinates) return null
  return {
    template: "location",
    title: coordinates.replace(",", ", "),
    details: [],
    action: { type: "open-map", label: "Open in Maps", coordinates },
  }
}

function parseEmail(text: string): ParsedScan | null {
  const [, address, query] = /^mailto:([^?]+)(.*)$/i.exec(text) ?? []
  if (!address) return null
  return {
    template: "email",
    title: address,
    details: [],
    action: { type: "open-app", label: "Write email", url: `mailto:${address}${query}` },
  }
}

function parseSms(text: string): ParsedScan | null {
  const [, phone, message, query = ""] =
    /^sms(?:to)?:(\+?\d+)(?::(.*)|(\?\S*))?$/is.exec(text) ?? []
  if (!phone) return null
  const url = `sms:${phone}${message ? `?body=${encodeURIComponent(message)}` : query}`
  return {
    template: "sms",
    title: phone,
    details: createRows({ Message: message }),
    action: { type: "open-app", label: "Write message", url },
  }
}

/** A number with * or # can be a command to the phone, so it stays plain text. */
function parsePhone(text: string): ParsedScan | null {
  const phone = /^tel:(\+?[\d ().-]+)$/i.exec(text)?.[1]
  if (!phone) return null
  const url = `tel:${phone.replaceAll(" ", "")}`
  return {
    template: "phone",
    title: phone,
    details: [],
    action: { type: "open-app", label: "Call", url },
  }
}

/** Returns the first value of a vCard or iCalendar property, unescaped. */
function readProperty(text: string, name: string): string | undefined {
  const value = new RegExp(`^${name}(?:;[^:\\n]*)?:(.+)$`, "im").exec(text)?.[1]
  return value?.replace(/\\(.)/g, (_, character) => (/n/i.test(character) ? "\n" : character))
}

function formatCalendarTime(value = ""): string | undefined {
  const isoTime = value.replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)/, "$1-$2-$3T$4:$5:")
  return isoTime === value ? undefined : formatDateTime(new Date(isoTime))
}
