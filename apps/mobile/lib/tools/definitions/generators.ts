import { UTM_FIELDS, type UtmName } from "@/lib/utm"

import {
  defineChoice,
  defineNumber,
  defineSwitch,
  defineText,
  KILOBYTE,
  type TextField,
} from "../fields"
import {
  loadBcrypt,
  loadLinkBuilders,
  loadLoremIpsum,
  loadPassword,
  loadSlug,
  loadUuid,
} from "../loaders"
import { defineTool } from "../tool"

const message = defineText("Message", "prose", { maxBytes: 4 * KILOBYTE, isOptional: true })

const utmFields = Object.fromEntries(
  UTM_FIELDS.map(({ name, label, example }) => [
    name,
    defineText(label, "word", { placeholder: example, isOptional: name !== "source" }),
  ]),
) as Record<UtmName, TextField>

export const GENERATOR_TOOLS = [
  defineTool({
    id: "utm",
    name: "UTM link",
    description: "Tag a link for a campaign",
    category: "generators",
    synonyms: "tracking analytics marketing url builder generator",
    fields: {
      url: defineText("Web address", "url", { placeholder: "https://example.org/sale" }),
      ...utmFields,
    },
    examples: [
      {
        url: "https://example.org/sale",
        source: "newsletter",
        medium: "email",
        campaign: "spring",
      },
    ],
    run: (values) => loadLinkBuilders().buildUtmLink(values),
  }),
  defineTool({
    id: "whatsapp",
    name: "WhatsApp link",
    description: "Start a chat with one tap",
    category: "generators",
    synonyms: "wa.me phone message generator",
    fields: {
      phone: defineText("Phone number", "phone", { hint: "With the country code, like +49" }),
      message,
    },
    examples: [{ phone: "+49 151 000-0000", message: "Hello! Is the blue one in stock?" }],
    run: (values) => loadLinkBuilders().buildWhatsAppLink(values),
  }),
  defineTool({
    id: "mailto",
    name: "Mailto link",
    description: "Open a ready-written email",
    category: "generators",
    synonyms: "mail contact generator",
    fields: {
      to: defineText("To", "email", { hint: "Separate several addresses with commas" }),
      cc: defineText("Cc", "email", { isOptional: true }),
      bcc: defineText("Bcc", "email", { isOptional: true }),
      subject: defineText("Subject", "line", { isOptional: true }),
      body: message,
    },
    examples: [{ to: "hello@example.org", subject: "Table for two", body: "Is Friday free?" }],
    run: (values) => loadLinkBuilders().buildMailtoLink(values),
  }),
  defineTool({
    id: "video-timestamp",
    name: "Video timestamp link",
    description: "Start a video at a chosen moment",
    category: "generators",
    synonyms: "youtube vimeo twitch time generator",
    fields: {
      url: defineText("Video link", "url", { hint: "YouTube, Vimeo or Twitch" }),
      time: defineText("Start at", "word", { placeholder: "1:30" }),
    },
    examples: [{ url: "https://youtu.be/aqz-KE-bpKQ", time: "1:30" }],
    run: (values) => loadLinkBuilders().buildTimestampLink(values),
  }),
  defineTool({
    id: "password",
    name: "Password generator",
    description: "Strong, random passwords",
    category: "generators",
    synonyms: "secret secure pin passcode",
    handlesPasswords: true,
    fields: {
      length: defineNumber("Length", { min: 4, max: 256, defaultValue: 20 }),
      hasLowercase: defineSwitch("Lower-case letters", true),
      hasUppercase: defineSwitch("Capital letters", true),
      hasDigits: defineSwitch("Numbers", true),
      hasSymbols: defineSwitch("Symbols", true),
      avoidsAmbiguous: defineSwitch("Skip O, 0, l and the like", false),
    },
    examples: [{ length: 16, hasLowercase: true, hasSymbols: false, avoidsAmbiguous: true }],
    run: (values, context) => loadPassword().generatePassword(values, context),
  }),
  defineTool({
    id: "bcrypt",
    name: "Bcrypt",
    description: "Hash a password, or check one",
    category: "generators",
    synonyms: "salt verify compare generator",
    handlesPasswords: true,
    fields: {
      mode: defineChoice("Action", { hash: "Hash", verify: "Check" }),
      password: defineText("Password", "secret", { maxBytes: 72, hint: "Up to 72 bytes" }),
      cost: defineNumber("Cost", { min: 4, max: 12, defaultValue: 10, mode: "hash" }),
      hash: defineText("Bcrypt hash", "word", { placeholder: "$2b$10$…", mode: "verify" }),
    },
    examples: [
      { mode: "hash", password: "correct horse", cost: 8 },
      {
        mode: "verify",
        password: "correct horse",
        hash: "$2b$08$rVD1Lww6BgL8rbZJjy6aauEZpILD/OhwlRvGbELcuIfO8.kcyGQeG",
      },
    ],
    run: (values, context) =>
      values.mode === "hash"
        ? loadBcrypt().hashPassword(values, context)
        : loadBcrypt().verifyPassword(values, context),
  }),
  defineTool({
    id: "uuid",
    name: "UUID generator",
    description: "Random version 4 identifiers",
    category: "generators",
    synonyms: "guid v4 unique id",
    fields: {
      count: defineNumber("How many", { min: 1, max: 1000, defaultValue: 1 }),
      isUppercase: defineSwitch("Capital letters", false),
    },
    examples: [{ count: 5 }],
    run: (values, context) => loadUuid().generateUuids(values, context),
  }),
  defineTool({
    id: "slug",
    name: "Slug generator",
    description: "A title as part of an address",
    category: "generators",
    synonyms: "slugify permalink url seo",
    fields: {
      text: defineText("Title", "line"),
      separator: defineChoice("Separator", { "-": "Hyphen", _: "Underscore" }),
    },
    examples: [{ text: "Crème brûlée: 10 tips & tricks" }],
    run: (values) => loadSlug().generateSlug(values),
  }),
  defineTool({
    id: "lorem-ipsum",
    name: "Lorem ipsum",
    description: "Filler text for a layout",
    category: "generators",
    synonyms: "placeholder dummy lipsum generator",
    fields: {
      units: defineChoice("Unit", {
        paragraphs: "Paragraphs",
        sentences: "Sentences",
        words: "Words",
      }),
      count: defineNumber("How many", { min: 1, max: 500, defaultValue: 3 }),
    },
    examples: [{ units: "sentences", count: 4 }],
    run: (values, context) => loadLoremIpsum().generateLoremIpsum(values, context),
  }),
]
