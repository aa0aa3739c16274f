import { z } from "zod"

// The fields of each template. The server applies the same rules.
import { emailSchema } from "@/lib/schemas/email"
import { allowBlank, createTextSchema, webUrlSchema } from "@/lib/schemas/fields"
import { countUtf8Bytes } from "@/lib/text"

const MAX_SSID_BYTE_COUNT = 32
const PHONE_SEPARATOR_PATTERN = /[ ().\-/]/g

export function removePhoneSeparators(phone: string): string {
  return phone.replace(PHONE_SEPARATOR_PATTERN, "")
}

const shortTextSchema = createTextSchema(200)
const longTextSchema = z.string().trim()
const phoneSchema = createTextSchema(40).refine(
  (phone) => /^\+?\d{3,15}$/.test(removePhoneSeparators(phone)),
  "Enter a phone number, like +44 20 7946 0000",
)
const timeSchema = z
  .string()
  .nullable()
  .pipe(z.string({ error: "Choose a date and time" }))

function allowEmpty(schema: z.ZodType<string, string>): z.ZodType<string, string> {
  return allowBlank(schema).transform((text) => text ?? "")
}

function createCoordinateSchema(limit: number): z.ZodType<number, string> {
  const message = `Enter a number from −${limit} to ${limit}`
  return z
    .string()
    .trim()
    .overwrite((text) => text.replace(",", ".").replace("−", "-"))
    .regex(/^[+-]?(\d+\.?\d*|\.\d+)$/, message)
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= limit, message)
}

const vcardSchema = z
  .object({
    first_name: shortTextSchema,
    last_name: shortTextSchema,
    organization: shortTextSchema,
    job_title: shortTextSchema,
    phone: allowEmpty(phoneSchema),
    email: allowEmpty(emailSchema),
    website: allowEmpty(webUrlSchema),
    address: shortTextSchema,
    note: longTextSchema,
  })
  .refine((card) => card.first_name || card.last_name || card.organization, {
    path: ["first_name"],
    error: "Enter a name or a company",
  })

// Spaces at either end are part of a network's name and password.
const wifiSchema = z
  .object({
    ssid: z
      .string()
      .min(1, "Enter the network’s name")
      .refine(
        (ssid) => countUtf8Bytes(ssid) <= MAX_SSID_BYTE_COUNT,
        "That is too long for a network name",
      ),
    password: z.string().max(64, "Use at most 64 characters"),
    security_type: z.enum(["WPA", "WEP", "nopass"]),
    is_hidden: z.boolean(),
  })
  .overwrite((wifi) => (wifi.security_type === "nopass" ? { ...wifi, password: "" } : wifi))
  .refine((wifi) => wifi.security_type === "nopass" || wifi.password !== "", {
    path: ["password"],
    error: "Enter the password",
  })

const eventSchema = z
  .object({
    title: shortTextSchema.min(1, "Enter the event’s title"),
    start_at: timeSchema,
    end_at: timeSchema,
    location: shortTextSchema,
    description: longTextSchema,
  })
  .refine((event) => new Date(event.start_at) < new Date(event.end_at), {
    path: ["end_at"],
    error: "Choose an end that is after the start",
  })

function defineTemplate<Template extends string, Payload extends z.ZodType>(
  template: Template,
  payload: Payload,
) {
  return z.object({ template: z.literal(template), payload })
}

export const qrContentSchema = z.discriminatedUnion("template", [
  defineTemplate("url", z.object({ url: webUrlSchema })),
  defineTemplate("text", z.object({ text: z.string().min(1, "Enter some text") })),
  defineTemplate("vcard", vcardSchema),
  defineTemplate("wifi", wifiSchema),
  defineTemplate("event", eventSchema),
  defineTemplate(
    "location",
    z.object({ latitude: createCoordinateSchema(90), longitude: createCoordinateSchema(180) }),
  ),
  defineTemplate(
    "email",
    z.object({ email: emailSchema, subject: shortTextSchema, body: longTextSchema }),
  ),
  defineTemplate("sms", z.object({ phone: phoneSchema, message: longTextSchema })),
  defineTemplate("phone", z.object({ phone: phoneSchema })),
])

export type QrContent = z.output<typeof qrContentSchema>
export type QrTemplate = QrContent["template"]
export type QrPayload<Template extends QrTemplate> = Extract<
  QrContent,
  { template: Template }
>["payload"]

/** Every template's inputs in one object, so that switching templates loses nothing. */
export const EMPTY_DRAFT = {
  url: "",
  text: "",
  first_name: "",
  last_name: "",
  organization: "",
  job_title: "",
  phone: "",
  email: "",
  website: "",
  address: "",
  note: "",
  ssid: "",
  password: "",
  security_type: "WPA" as QrPayload<"wifi">["security_type"],
  is_hidden: false,
  title: "",
  start_at: null as string | null,
  end_at: null as string | null,
  location: "",
  description: "",
  latitude: "",
  longitude: "",
  subject: "",
  body: "",
  message: "",
}

export type QrDraft = typeof EMPTY_DRAFT

/** Writes degrees in decimal notation, to about a centimetre. */
export function formatCoordinate(degrees: number): string {
  return degrees.toFixed(7).replace(/\.?0+$/, "")
}

export function convertToDraft(payload: object): QrDraft {
  const entries = Object.entries(payload).map(([name, value]) => [
    name,
    typeof value === "number" ? formatCoordinate(value) : value,
  ])
  return { ...EMPTY_DRAFT, ...Object.fromEntries(entries) }
}
