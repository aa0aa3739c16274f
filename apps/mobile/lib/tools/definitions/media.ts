import { defineChoice, defineText, KILOBYTE, MEGABYTE } from "../fields"
import { loadExif } from "../loaders"
import { SAMPLE_PHOTO } from "../sample-photo"
import { defineTool, type ScannerTool } from "../tool"

const SPEECH_RATES = { normal: 1, slow: 0.75, fast: 1.25, fastest: 1.5 }

const QR_READER: ScannerTool<"qr-reader"> = {
  kind: "scanner",
  id: "qr-reader",
  name: "QR reader",
  description: "Scan a code, or read one from a photo",
  category: "media",
  synonyms: "scanner camera barcode decode",
}

export const MEDIA_TOOLS = [
  QR_READER,
  defineTool({
    id: "text-to-speech",
    name: "Text to speech",
    description: "Hear a text read aloud",
    category: "media",
    synonyms: "tts voice speak say audio",
    fields: {
      // Android speaks at most 4,000 characters at a time.
      text: defineText("Text", "prose", { maxBytes: 4 * KILOBYTE }),
      voice: { kind: "voice", label: "Voice" },
      rate: defineChoice(
        "Speed",
        { slow: "0.75×", normal: "1×", fast: "1.25×", fastest: "1.5×" },
        "normal",
      ),
    },
    examples: [{ text: "Every link, in your pocket." }],
    run: ({ text, voice, rate }) => ({
      text,
      blocks: [{ kind: "speech", voice, rate: SPEECH_RATES[rate] }],
    }),
  }),
  defineTool({
    id: "exif",
    name: "EXIF viewer",
    description: "When, where and how a photo was taken",
    category: "media",
    synonyms: "metadata gps camera location image picture",
    fields: { image: { kind: "image", label: "Photo", maxBytes: 30 * MEGABYTE } },
    examples: [{ image: SAMPLE_PHOTO }],
    run: (values) => loadExif().readExif(values),
  }),
]
