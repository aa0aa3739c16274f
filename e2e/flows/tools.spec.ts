import type { ToolId } from "@/lib/tools/registry"

import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { getApiUrl } from "../support/server"
import { openGuestHub, openTool, runExample, runWithText } from "../support/tools"

/** Part of what Copy gives for each example. The QR reader takes a scan, in tool-screen.test.tsx. */
const EXPECTED_OUTPUTS: Record<Exclude<ToolId, "qr-reader">, RegExp> = {
  dns: /93\.184\.215\.14/,
  ip: /93\.184\.215\./,
  ssl: /Valid certificate/,
  whois: /Registrar/,
  redirects: /https:\/\/example\.org/,
  ping: /\d ms/,
  headers: /text\/html/,
  hosting: /93\.184\.215\./,
  "safe-url": /warning signs/,
  meta: /Title/i,
  cache: /web\.archive\.org/,
  thumbnail: /^https:\/\/i\.ytimg\.com\/vi\/aqz-KE-bpKQ\//,
  base64: /^SGVsbG8sIHdvcmxkIPCfmYI=$/,
  "base64-image": /^data:image\/jpeg;base64,\/9j\//,
  "url-encoder": /^tea%20%26%20cake/,
  "url-decoder": /^tea & cake = 5 €$/,
  "html-entities": /^&lt;a href/,
  md5: /^9e107d9d372bb6826bd81d3542a419d6$/,
  binary: /^01001000 01100101/,
  hex: /^48656c6c6f$/,
  idn: /^xn--bcher-kva\.example$/,
  color: /rgb\(52, 81, 245\)/,
  case: /^SPRING SALE AT THE CAFÉ$/,
  utm: /\?utm_source=newsletter&utm_medium=email&utm_campaign=spring$/,
  whatsapp: /^https:\/\/wa\.me\/491510000000\?text=Hello/,
  mailto: /^mailto:hello@example\.org\?subject=Table%20for%20two/,
  "video-timestamp": /\?t=90$/,
  password: /^\w{16}$/,
  bcrypt: /^\$2b\$08\$.{53}$/,
  uuid: /^([\da-f-]{36}\n?){5}$/,
  slug: /^creme-brulee-10-tips-and-tricks$/,
  "lorem-ipsum": /^([A-Z][a-zA-Z ]+\. ?){4}$/,
  json: /^\{\n {2}"slug": "spring"/,
  markdown: /^<h1>Spring menu<\/h1>/,
  "html-minifier": /^<ul><li>Green <b>tea<\/b><\/li><li>Cake<\/li><\/ul>$/,
  "css-minifier": /^\.button\{color:white;padding:8px 16px\}$/,
  "js-minifier": /^function add\(\w,\w\)\{return \w\+\w\}$/,
  sql: /^SELECT\n {2}slug,/,
  "character-counter": /Words: 8/,
  "duplicate-lines": /^tea\ncake\ncoffee$/,
  "url-parser": /q: earl grey/,
  "user-agent": /Browser: Safari 17\.5/,
  "text-to-speech": /^Every link/,
  exif: /Model: Sample camera/,
}

test.use({ permissions: ["clipboard-read", "clipboard-write"] })

for (const [toolId, expected] of Object.entries(EXPECTED_OUTPUTS)) {
  test(`a guest runs the example of ${toolId}`, async ({ page }) => {
    await openGuestHub(page)
    await openTool(page, toolId as ToolId)
    await runExample(page)
    await pressButton(page, "Copy")

    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toMatch(expected)
  })
}

test("acceptance 11: offline, Base64 works and DNS lookup needs a connection", async ({
  page,
  account,
  context,
}) => {
  await openApp(page, account)
  await openTab(page, "Tools")
  await context.setOffline(true)

  await openTool(page, "base64")
  await runWithText(page, "Text", "hi")
  await expect(page.getByText("aGk=", { exact: true })).toBeVisible()

  await pressButton(page, "Back")
  await openTool(page, "dns")
  await expect(page.getByRole("heading", { name: "Needs a connection" })).toBeVisible()
})

test("rendered Markdown runs no script and loads nothing", async ({ page }) => {
  const url = `${getApiUrl()}/app/markdown-resource`
  const loadedUrls: string[] = []
  page.on("response", (response) => loadedUrls.push(response.url()))
  await openGuestHub(page)
  await openTool(page, "markdown")
  await runWithText(
    page,
    "Markdown",
    `# Menu\n\n![](${url})\n\n<img src="${url}" onerror="document.body.remove()">
<link rel="stylesheet" href="${url}"><meta http-equiv="refresh" content="0;${url}">`,
  )

  const preview = page.getByTitle("Rendered Markdown").contentFrame()
  await expect(preview.locator("img").last()).toHaveJSProperty("complete", true)
  await expect(preview.getByRole("heading", { name: "Menu" })).toBeVisible()
  expect(loadedUrls).not.toContain(url)
})
