import { EMPTY_DRAFT, type QrDraft, type QrTemplate } from "./content"
import { createNewValues, qrFormSchema, type QrFormValues } from "./form"

const LOGO = { path: "logo.png", url: "https://way.example/app/media/logo.png" }
const LINK = {
  id: "1",
  short_url: "https://way.example/menu",
  destination_url: "https://example.org/",
}

function parseForm(
  template: QrTemplate,
  fields: Partial<QrDraft>,
  overrides: Partial<QrFormValues> = {},
) {
  const payload = { ...EMPTY_DRAFT, ...fields }
  return qrFormSchema.safeParse({ ...createNewValues({}), template, payload, ...overrides })
}

test.each<[QrTemplate, Partial<QrDraft>, string]>([
  ["url", { url: "javascript:alert(1)" }, "url"],
  ["vcard", { note: "No name" }, "first_name"],
  ["vcard", { first_name: "Ada", email: "ada@" }, "email"],
  ["wifi", { ssid: "Cafe" }, "password"],
  ["wifi", { ssid: "é".repeat(17), password: "pass" }, "ssid"],
  [
    "event",
    { title: "Gig", start_at: "2027-07-01T18:00:00Z", end_at: "2027-07-01T18:00:00Z" },
    "end_at",
  ],
  ["event", { title: "Gig", end_at: "2027-07-01T18:00:00Z" }, "start_at"],
  ["location", { latitude: "90.1", longitude: "0" }, "latitude"],
  ["location", { latitude: "0", longitude: "" }, "longitude"],
  ["sms", { phone: "1:2" }, "phone"],
  ["email", { email: "a@example.org", body: " x".repeat(600) }, "body"],
])("an invalid %s form has an error on its field (%#)", (template, fields, name) => {
  const paths = parseForm(template, fields).error?.issues.map((issue) => issue.path)

  expect(paths).toEqual([["payload", name]])
})

describe.each([
  ["L", 2953],
  ["M", 2331],
  ["Q", 1663],
  ["H", 1273],
] as const)("at level %s", (ecc, capacity) => {
  const text = `é${"a".repeat(capacity - 2)}`

  test(`${capacity} bytes fit`, () => {
    expect(parseForm("text", { text }, { ecc }).success).toBe(true)
  })

  test("one more byte is an error", () => {
    expect(parseForm("text", { text: `${text}a` }, { ecc }).success).toBe(false)
  })
})

test("a logo forces level H", () => {
  expect(parseForm("text", { text: "hi" }, { ecc: "L", logo: LOGO }).data?.body.ecc).toBe("H")
})

test("the request holds the chosen template's fields only", () => {
  expect(parseForm("text", { text: "hi", password: "secret" }).data?.body.payload).toEqual({
    text: "hi",
  })
})

test("a code without a name is named after its content", () => {
  expect(parseForm("wifi", { ssid: "Harbour", password: "secret" }).data?.body.name).toBe("Harbour")
})

test.each([
  [LINK.destination_url, null],
  ["example.org/summer", { id: "1", destination_url: "https://example.org/summer" }],
])("the destination %s gives the link update %j", (destination_url, expected) => {
  const values = { ...createNewValues({ shortUrl: LINK.short_url, link: LINK }), destination_url }

  expect(qrFormSchema.parse(values).linkUpdate).toEqual(expected)
})
