import { defineChoice, defineSwitch, defineText, KILOBYTE, MEGABYTE } from "../fields"
import {
  loadBase64Image,
  loadByteEncodings,
  loadColor,
  loadHtmlEntities,
  loadIdn,
  loadMd5,
  loadTextCase,
  loadUrlEncoding,
} from "../loaders"
import { SAMPLE_PHOTO } from "../sample-photo"
import { defineTool } from "../tool"

const mode = defineChoice("Direction", { encode: "Encode", decode: "Decode" })
const text = defineText("Text", "code", { maxBytes: MEGABYTE })

export const ENCODING_TOOLS = [
  defineTool({
    id: "base64",
    name: "Base64",
    description: "Text to Base64 and back",
    category: "encoding",
    synonyms: "64 b64 btoa atob encoder decoder",
    fields: { mode, text, isUrlSafe: defineSwitch("URL-safe alphabet", false, "encode") },
    examples: [
      { mode: "encode", text: "Hello, world 🙂" },
      { mode: "decode", text: "SGVsbG8sIHdvcmxkIPCfmYI=" },
    ],
    run: (values) => loadByteEncodings().convertBase64(values),
  }),
  defineTool({
    id: "base64-image",
    name: "Base64 image",
    description: "A picture to a data URL and back",
    category: "encoding",
    synonyms: "b64 photo uri inline encoder decoder",
    fields: {
      mode,
      image: { kind: "image", label: "Photo", maxBytes: 5 * MEGABYTE, mode: "encode" },
      text: defineText("Base64 or data URL", "code", { maxBytes: MEGABYTE, mode: "decode" }),
    },
    examples: [
      { mode: "encode", image: SAMPLE_PHOTO },
      { mode: "decode", text: SAMPLE_PHOTO.uri },
    ],
    run: (values) =>
      values.mode === "encode"
        ? loadBase64Image().encodeImage(values)
        : loadBase64Image().decodeImage(values),
  }),
  defineTool({
    id: "url-encoder",
    name: "URL encoder",
    description: "Make text safe for an address",
    category: "encoding",
    synonyms: "percent escape uri urlencode",
    fields: { text, keepsDelimiters: defineSwitch("Keep : / ? & = and #", false) },
    examples: [{ text: "tea & cake = 5 €" }],
    run: (values) => loadUrlEncoding().encodeUrl(values),
  }),
  defineTool({
    id: "url-decoder",
    name: "URL decoder",
    description: "Turn %20 and the like into text",
    category: "encoding",
    synonyms: "percent unescape uri urldecode",
    fields: { text, isPlusSpace: defineSwitch("Read + as a space", false) },
    examples: [{ text: "tea%20%26%20cake%20%3D%205%20%E2%82%AC" }],
    run: (values) => loadUrlEncoding().decodeUrl(values),
  }),
  defineTool({
    id: "html-entities",
    name: "HTML entities",
    description: "Escape and unescape HTML",
    category: "encoding",
    synonyms: "amp special characters encoder decoder",
    fields: {
      mode,
      text,
      escapesNonAscii: defineSwitch("Also escape accents and symbols", false, "encode"),
    },
    examples: [
      { mode: "encode", text: '<a href="/menu">Café & bar</a>' },
      { mode: "decode", text: "Caf&eacute; &amp; bar &#x2615;" },
    ],
    run: (values) => loadHtmlEntities().convertEntities(values),
  }),
  defineTool({
    id: "md5",
    name: "MD5",
    description: "The checksum of a text",
    category: "encoding",
    synonyms: "hash digest md5sum fingerprint generator",
    fields: { text },
    examples: [{ text: "The quick brown fox jumps over the lazy dog" }],
    run: (values) => loadMd5().hashText(values),
  }),
  defineTool({
    id: "binary",
    name: "Binary converter",
    description: "Text to ones and zeros and back",
    category: "encoding",
    synonyms: "bits bytes base2 encoder decoder",
    fields: { mode, text },
    examples: [
      { mode: "encode", text: "Hello" },
      { mode: "decode", text: "01001000 01100101 01101100 01101100 01101111" },
    ],
    run: (values) => loadByteEncodings().convertBinary(values),
  }),
  defineTool({
    id: "hex",
    name: "Hex converter",
    description: "Text to hexadecimal and back",
    category: "encoding",
    synonyms: "base16 bytes encoder decoder",
    fields: { mode, text, hasSpaces: defineSwitch("Space between bytes", false, "encode") },
    examples: [
      { mode: "encode", text: "Hello" },
      { mode: "decode", text: "48 65 6c 6c 6f" },
    ],
    run: (values) => loadByteEncodings().convertHex(values),
  }),
  defineTool({
    id: "idn",
    name: "IDN punycode",
    description: "International domains to xn-- and back",
    category: "encoding",
    synonyms: "idna unicode ascii converter",
    fields: { text: defineText("Domain", "address", { placeholder: "bücher.example" }) },
    examples: [{ text: "bücher.example" }],
    run: (values) => loadIdn().convertDomain(values),
  }),
  defineTool({
    id: "color",
    name: "Colour converter",
    description: "HEX, RGB, HSL and more",
    category: "encoding",
    synonyms: "color cmyk hwb contrast css",
    fields: {
      text: defineText("Colour", "word", { placeholder: "#3451f5, rgb(52 81 245) or teal" }),
    },
    examples: [{ text: "#3451f5" }],
    run: (values) => loadColor().convertColor(values),
  }),
  defineTool({
    id: "case",
    name: "Case converter",
    description: "UPPER, lower, camelCase and more",
    category: "encoding",
    synonyms: "uppercase lowercase capitalise capitalize title snake kebab",
    fields: {
      text: defineText("Text", "prose", { maxBytes: 250 * KILOBYTE }),
      textCase: defineChoice("Change to", {
        upper: "UPPER CASE",
        lower: "lower case",
        title: "Title Case",
        sentence: "Sentence case",
        camel: "camelCase",
        pascal: "PascalCase",
        snake: "snake_case",
        kebab: "kebab-case",
        constant: "CONSTANT_CASE",
      }),
    },
    examples: [{ text: "Spring sale at the café" }],
    run: (values) => loadTextCase().convertCase(values),
  }),
]
