import { getShortUrlSlug, parseScan } from "./parse-scan"

test.each([
  ["HTTPS://Example.org/A", "example.org", { type: "open-web", url: "https://Example.org/A" }],
  ["https://bank.example@other.example/", "other.example", { type: "open-web" }],
  ["WIFI:S:Cafe\\;2;T:WPA;P:a\\:b;;", "Cafe;2", { type: "copy", text: "a:b" }],
  ["BEGIN:VCARD\r\nFN:Lind\\, Mara\r\nEND:VCARD", "Lind, Mara", { file: { name: "contact.vcf" } }],
  [
    "BEGIN:VEVENT\nSUMMARY:Gig\nEND:VEVENT",
    "Gig",
    { file: { contents: expect.stringMatching(/^BEGIN:VCALENDAR/) } },
  ],
  ["geo:48.85,-2.35?z=9", "48.85, -2.35", { type: "open-map", coordinates: "48.85,-2.35" }],
  ["MAILTO:a@example.org?subject=Hi", "a@example.org", { url: "mailto:a@example.org?subject=Hi" }],
  ["SMSTO:+4915:a b:c", "+4915", { url: "sms:+4915?body=a%20b%3Ac" }],
  ["tel:+44 20", "+44 20", { url: "tel:+4420" }],
])("%j is shown as %j with its action", (text, title, action) => {
  expect(parseScan(text)).toMatchObject({ title, action })
})

test.each(["hello", "javascript:alert(1)", "intent://x#Intent;end", "file:///a", "tel:*#06#"])(
  "%j is plain text without an action",
  (text) => {
    expect(parseScan(text)).toMatchObject({ template: "text", action: null })
  },
)

test.each([
  ["https://way.example/Menu?qr=1", "menu"],
  ["https://way.example.other.example/menu", null],
  ["https://way.example/menu/extra", null],
])("the slug of %s is %j", (text, expected) => {
  expect(getShortUrlSlug(text, "way.example")).toBe(expected)
})
