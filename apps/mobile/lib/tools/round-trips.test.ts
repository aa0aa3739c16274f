import fc from "fast-check"

import { createInputImage, runLocalTool } from "@/testing/run-tool"

import { convertToImageFile } from "./data-url"
import type { FieldValues } from "./fields"
import type { ToolId } from "./registry"

const unicodeText = fc.oneof(
  fc.string({ unit: "binary", minLength: 1 }),
  fc.string({ unit: fc.constantFrom(..."\uFEFF\uFFFD\0\x80\r\n %+&;#<0x"), minLength: 1 }),
)

async function getOutput(toolId: ToolId, values: FieldValues) {
  return (await runLocalTool(toolId, values)).text
}

test.each<[ToolId, FieldValues]>([
  ["base64", {}],
  ["base64", { isUrlSafe: true }],
  ["hex", {}],
  ["hex", { hasSpaces: true }],
  ["binary", {}],
  ["html-entities", {}],
  ["html-entities", { escapesNonAscii: true }],
])("%s %j decodes what it encodes", (toolId, options) =>
  fc.assert(
    fc.asyncProperty(unicodeText, async (text) => {
      const encodedText = await getOutput(toolId, { ...options, text })

      expect(await getOutput(toolId, { mode: "decode", text: encodedText })).toBe(text)
    }),
  ),
)

test("the URL decoder reverses the URL encoder", () =>
  fc.assert(
    fc.asyncProperty(unicodeText, fc.boolean(), async (text, keepsDelimiters) => {
      const encodedText = await getOutput("url-encoder", { text, keepsDelimiters })

      expect(await getOutput("url-decoder", { text: encodedText })).toBe(text)
    }),
  ))

test("a domain survives Punycode", () => {
  const label = fc.string({ unit: fc.constantFrom(..."aüßж茶7"), minLength: 1, maxLength: 12 })
  return fc.assert(
    fc.asyncProperty(label, async (text) => {
      const punycode = await getOutput("idn", { text: `${text}.example` })

      expect(await getOutput("idn", { text: punycode })).toBe(`${text}.example`)
    }),
  )
})

test("an image's bytes survive Base64", () =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array(), async (body) => {
      const bytes = Uint8Array.of(0xff, 0xd8, 0xff, ...body)
      const text = await getOutput("base64-image", { image: createInputImage(bytes) })
      const dataUrl = await getOutput("base64-image", { mode: "decode", text })

      expect(convertToImageFile(dataUrl).contents).toEqual(bytes)
    }),
  ))

test("beautified JSON equals the engine's own", () =>
  fc.assert(
    fc.asyncProperty(fc.jsonValue({ stringUnit: "binary" }), async (value) => {
      const text = JSON.stringify(value)

      expect(await getOutput("json", { text })).toBe(JSON.stringify(value, null, 2))
    }),
  ))

test("minified HTML loses nothing but whitespace and comments", () => {
  const parts = ["<p>", "</p>", "<b a='>'>", "</b>", "</i >", "<br/>", "</br>", "<pre>", "</pre >"]
  const html = fc.string({
    unit: fc.constantFrom(...parts, "<!--x-->", " ", "\n", "a", "1 < 2", "&amp;"),
    minLength: 1,
  })
  const removeIgnorable = (text: string) => text.replace(/<!--x-->|\s/g, "")
  return fc.assert(
    fc.asyncProperty(html, async (text) => {
      const output = await getOutput("html-minifier", { text })

      expect(removeIgnorable(output)).toBe(removeIgnorable(text))
    }),
  )
})
