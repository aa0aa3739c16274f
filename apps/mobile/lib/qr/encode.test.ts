import fc from "fast-check"

import { EMPTY_DRAFT, qrContentSchema, type QrDraft, type QrTemplate } from "./content"
import { encodeContent } from "./encode"
import { parseScan } from "./parse-scan"

function encodeDraft(template: QrTemplate, fields: Partial<QrDraft>) {
  return encodeContent(qrContentSchema.parse({ template, payload: { ...EMPTY_DRAFT, ...fields } }))
}

test.each<[QrTemplate, Partial<QrDraft>, string]>([
  ["url", { url: "example.org/x " }, "https://example.org/x"],
  ["text", { text: " Чай 茶 🙂" }, " Чай 茶 🙂"],
  ["wifi", { ssid: "ssid", password: "pass" }, "WIFI:T:WPA;S:ssid;P:pass;;"],
  ["wifi", { ssid: "Cafe;2", password: "ab:cd\\efg" }, "WIFI:T:WPA;S:Cafe\\;2;P:ab\\:cd\\\\efg;;"],
  [
    "wifi",
    { ssid: "Open", password: "previous", security_type: "nopass" },
    "WIFI:T:nopass;S:Open;;",
  ],
  [
    "wifi",
    { ssid: "A", password: "b", security_type: "WEP", is_hidden: true },
    "WIFI:T:WEP;S:A;P:b;H:true;;",
  ],
  [
    "vcard",
    { first_name: "Ada", last_name: "A;B", note: "Tea, cake\nDaily" },
    "BEGIN:VCARD\r\nVERSION:3.0\r\nN:A\\;B;Ada;;;\r\nFN:Ada A\\;B\r\nNOTE:Tea\\, cake\\nDaily\r\nEND:VCARD",
  ],
  [
    "vcard",
    { organization: "Café" },
    "BEGIN:VCARD\r\nVERSION:3.0\r\nN:;;;;\r\nFN:Café\r\nORG:Café\r\nEND:VCARD",
  ],
  [
    "event",
    { title: "Gig", start_at: "2027-07-01T18:00:00+02:00", end_at: "2027-07-01T19:00:00+02:00" },
    "BEGIN:VEVENT\r\nSUMMARY:Gig\r\nDTSTART:20270701T160000Z\r\nDTEND:20270701T170000Z\r\nEND:VEVENT",
  ],
  ["location", { latitude: "0.0000001", longitude: "48,85" }, "geo:0.0000001,48.85"],
  ["location", { latitude: "0", longitude: "-180" }, "geo:0,-180"],
  ["email", { email: "a@example.org" }, "mailto:a@example.org"],
  [
    "email",
    { email: "a@example.org", subject: "A & B", body: "1\n2" },
    "mailto:a@example.org?subject=A%20%26%20B&body=1%0D%0A2",
  ],
  ["email", { email: "a@example.org", body: "\uD83D" }, "mailto:a@example.org?body=%EF%BF%BD"],
  ["sms", { phone: "+49 151 000-0000", message: "a:b" }, "SMSTO:+491510000000:a:b"],
  ["phone", { phone: "(020) 7946" }, "tel:0207946"],
])("%s %j is encoded as %j", (template, fields, expected) => {
  expect(encodeDraft(template, fields)).toBe(expected)
})

test("any network name and password survive encoding and parsing", () => {
  const text = fc.string({ minLength: 1, maxLength: 30 })
  fc.assert(
    fc.property(text, text, (ssid, password) => {
      expect(parseScan(encodeDraft("wifi", { ssid, password }))).toMatchObject({
        title: ssid,
        action: { text: password },
      })
    }),
  )
})

test("a line break in a field cannot add a vCard property", () => {
  const text = encodeDraft("vcard", { first_name: "Ada", note: "x\r\nTEL:123" })

  expect(text).not.toMatch(/^TEL/m)
})
