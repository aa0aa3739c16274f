// ZXing must read the exact payload from every template's exported PNG.
import type { Page } from "@playwright/test"

import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import {
  createLogoPng,
  decodeWithZxing,
  downloadWithButton,
  getCentreColor,
  getPngWidth,
  LOGO_COLOR,
  pickPhotoWithButton,
  scalePng,
} from "../support/qr-codes"

const CASES: { template: string; fields: Record<string, string>; expected: string }[] = [
  {
    template: "Website",
    fields: { "Web address": "example.org/menu?table=4" },
    expected: "https://example.org/menu?table=4",
  },
  { template: "Text", fields: { Text: "Чай 茶 🙂" }, expected: "Чай 茶 🙂" },
  { template: "Text", fields: { Text: "hi" }, expected: "hi" },
  {
    template: "Contact",
    fields: {
      "First name": "Zoë",
      "Last name": "Lind",
      "Phone number": "+44 20 7946 0000",
      "Email address": "zoe@example.org",
      Note: "Tea, cake\nDaily",
    },
    expected:
      "BEGIN:VCARD\r\nVERSION:3.0\r\nN:Lind;Zoë;;;\r\nFN:Zoë Lind\r\nTEL:+442079460000\r\nEMAIL:zoe@example.org\r\nNOTE:Tea\\, cake\\nDaily\r\nEND:VCARD",
  },
  {
    template: "Wi-Fi",
    fields: { "Network name": "Cafe;2", Password: "ab:cd\\efg" },
    expected: "WIFI:T:WPA;S:Cafe\\;2;P:ab\\:cd\\\\efg;;",
  },
  {
    template: "Event",
    fields: { "Event title": "Low Tide", Start: "2027-07-01T18:00", End: "2027-07-01T20:00" },
    expected:
      "BEGIN:VEVENT\r\nSUMMARY:Low Tide\r\nDTSTART:20270701T160000Z\r\nDTEND:20270701T180000Z\r\nEND:VEVENT",
  },
  {
    template: "Location",
    fields: { Latitude: "48,85", Longitude: "-0.0000001" },
    expected: "geo:48.85,-0.0000001",
  },
  {
    template: "Email",
    fields: { "Email address": "hi@example.org", Subject: "Table for 2", Message: "At 8\nThanks" },
    expected: "mailto:hi@example.org?subject=Table%20for%202&body=At%208%0D%0AThanks",
  },
  {
    template: "SMS",
    fields: { "Phone number": "+49 151 000-0000", Message: "JOIN: now" },
    expected: "SMSTO:+491510000000:JOIN: now",
  },
  { template: "Phone", fields: { "Phone number": "(020) 7946 0000" }, expected: "tel:02079460000" },
]

async function fillContent(page: Page, { template, fields }: (typeof CASES)[number]) {
  await openTab(page, "QR codes")
  await pressButton(page, "Create")
  await pressButton(page, template)
  if (template === "Event") {
    await pressButton(page, "Set start")
    await pressButton(page, "Set end")
  }
  for (const [label, text] of Object.entries(fields)) {
    await page.getByLabel(label, { exact: true }).fill(text)
  }
}

async function addLogo(page: Page) {
  await openTab(page, "Logo")
  await pickPhotoWithButton(page, "Choose logo", createLogoPng())
  await expect(page.getByText("H, for the logo")).toBeVisible()
}

async function expectExportToDecode(page: Page, expected: { text: string; ecc: string }) {
  const png = await downloadWithButton(page, "Share PNG")
  expect(getPngWidth(png)).toBeGreaterThanOrEqual(1024)
  expect(await decodeWithZxing(png)).toEqual([expected])
  expect(await decodeWithZxing(await scalePng(page, png, 300))).toEqual([expected])
}

for (const testCase of CASES) {
  const name = `${testCase.template} ${JSON.stringify(Object.values(testCase.fields)[0])}`

  test(`ZXing reads ${name}, plain and branded`, async ({ page, account }) => {
    await openApp(page, account)
    await fillContent(page, testCase)
    await expectExportToDecode(page, { text: testCase.expected, ecc: "M" })

    await openTab(page, "Colours")
    await page.getByRole("radio", { name: "Berry" }).click()
    await addLogo(page)
    await openTab(page, "Frame")
    await page.getByRole("radio", { name: "Below" }).click()
    await expectExportToDecode(page, { text: testCase.expected, ecc: "H" })
    await expect(page.getByText(/^Scans well/)).toBeVisible()
  })
}

test("the exported PNG shows the logo", async ({ page, account }) => {
  await openApp(page, account)
  await fillContent(page, CASES[0]!)
  await addLogo(page)

  expect(getCentreColor(await downloadWithButton(page, "Share PNG"))).toEqual(LOGO_COLOR)
})
