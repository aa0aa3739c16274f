// The one place that turns a template's fields into the text that a code holds.
import { formatUrl } from "@/lib/format"

import { formatCoordinate, type QrContent, type QrPayload, removePhoneSeparators } from "./content"
import { buildMailtoUrl } from "./mailto"

export function encodeContent({ template, payload }: QrContent): string {
  switch (template) {
    case "url":
      return payload.url
    case "text":
      return payload.text
    case "vcard":
      return encodeVcard(payload)
    case "wifi":
      return encodeWifi(payload)
    case "event":
      return encodeEvent(payload)
    case "location":
      return `geo:${formatCoordinate(payload.latitude)},${formatCoordinate(payload.longitude)}`
    case "email":
      return buildMailtoUrl(payload.email, { subject: payload.subject, body: payload.body })
    case "sms":
      return `SMSTO:${removePhoneSeparators(payload.phone)}:${payload.message}`
    case "phone":
      return `tel:${removePhoneSeparators(payload.phone)}`
  }
}

/** Returns one line that identifies the content. It never includes a password. */
export function summarizeContent({ template, payload }: QrContent): string {
  switch (template) {
    case "url":
      return formatUrl(payload.url)
    case "text":
      return payload.text.replace(/\s+/g, " ").trim()
    case "vcard":
      return getFullName(payload)
    case "wifi":
      return payload.ssid
    case "event":
      return payload.title
    case "location":
      return `${formatCoordinate(payload.latitude)}, ${formatCoordinate(payload.longitude)}`
    case "email":
      return payload.email
    case "sms":
    case "phone":
      return payload.phone
  }
}

function encodeWifi({ ssid, password, security_type, is_hidden }: QrPayload<"wifi">): string {
  const escapeValue = (value: string) => value.replace(/[\\;,:"]/g, "\\$&")
  const fields = [
    `T:${security_type}`,
    `S:${escapeValue(ssid)}`,
    security_type !== "nopass" && `P:${escapeValue(password)}`,
    is_hidden && "H:true",
  ]
  return `WIFI:${fields.filter(Boolean).join(";")};;`
}

function getFullName(card: QrPayload<"vcard">): string {
  return `${card.first_name} ${card.last_name}`.trim() || card.organization
}

function encodeVcard(card: QrPayload<"vcard">): string {
  return encodeComponent("VCARD", {
    VERSION: "3.0",
    N: `${escapeText(card.last_name)};${escapeText(card.first_name)};;;`,
    FN: escapeText(getFullName(card)),
    ORG: escapeText(card.organization),
    TITLE: escapeText(card.job_title),
    TEL: removePhoneSeparators(card.phone),
    EMAIL: escapeText(card.email),
    URL: card.website,
    ADR: card.address && `;;${escapeText(card.address)};;;;`,
    NOTE: escapeText(card.note),
  })
}

function encodeEvent(event: QrPayload<"event">): string {
  return encodeComponent("VEVENT", {
    SUMMARY: escapeText(event.title),
    DTSTART: formatUtcTime(event.start_at),
    DTEND: formatUtcTime(event.end_at),
    LOCATION: escapeText(event.location),
    DESCRIPTION: escapeText(event.description),
  })
}

/** Omits empty properties. Lines are not folded, because many scanners do not unfold them. */
function encodeComponent(name: string, properties: Record<string, string>): string {
  const lines = Object.entries(properties)
    .filter(([, value]) => value !== "")
    .map(([property, value]) => `${property}:${value}`)
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join("\r\n")
}

/** Escapes a TEXT value of vCard (RFC 2426) and iCalendar (RFC 5545). */
function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, "\\$&").replace(/\r\n?|\n/g, "\\n")
}

function formatUtcTime(isoTime: string): string {
  return new Date(isoTime).toISOString().replace(/[-:]|\.\d+/g, "")
}
