// Text as Base64, hex or binary digits of its UTF-8 bytes.
import { fromByteArray, toByteArray } from "base64-js"

import { describeOffset, InputError, rejectCharacters } from "../input-error"
import { createTextResult, type ToolResult } from "../result"

type Conversion = { mode: "encode" | "decode"; text: string }
type DigitFormat = { radix: number; digitsPerByte: number; invalidPattern: RegExp; name: string }

const HEX = { radix: 16, digitsPerByte: 2, invalidPattern: /[^\da-f\s,:]/i, name: "hex" }
const BINARY = { radix: 2, digitsPerByte: 8, invalidPattern: /[^01\s,]/, name: "binary" }

export function convertBase64({
  mode,
  text,
  isUrlSafe,
}: Conversion & { isUrlSafe: boolean }): ToolResult {
  if (mode === "decode") return createDecodedResult(parseBase64(text))
  const base64 = fromByteArray(new TextEncoder().encode(text))
  return createTextResult(
    "code",
    isUrlSafe ? base64.replace(/\+/g, "-").replace(/\//g, "_").replace(/=/g, "") : base64,
  )
}

export function convertHex({
  mode,
  text,
  hasSpaces,
}: Conversion & { hasSpaces: boolean }): ToolResult {
  if (mode === "encode") return createDigitResult(text, HEX, hasSpaces ? " " : "")
  // A prefix becomes two spaces, so that error positions still refer to the input.
  return createDecodedResult(parseDigits(text.replace(/\b0x|\\x/gi, "  "), HEX))
}

export function convertBinary({ mode, text }: Conversion): ToolResult {
  if (mode === "encode") return createDigitResult(text, BINARY, " ")
  return createDecodedResult(parseDigits(text, BINARY))
}

/** Accepts both alphabets of RFC 4648, whitespace, and missing padding. */
export function parseBase64(text: string): Uint8Array {
  rejectCharacters("text", text, /[^\w+/=\s-]/, "a Base64 character")
  const paddingOffset = text.indexOf("=")
  if (paddingOffset !== -1 && /[^=\s]/.test(text.slice(paddingOffset))) {
    const position = describeOffset(text, paddingOffset)
    throw new InputError("text", `“=” at ${position} can only come at the end`)
  }
  const digits = text.replace(/[\s=]+/g, "")
  if (digits.length % 4 === 1) {
    throw new InputError("text", "This Base64 is cut short: a character is missing at the end")
  }
  return toByteArray(digits.padEnd(Math.ceil(digits.length / 4) * 4, "="))
}

function createDigitResult(text: string, format: DigitFormat, separator: string): ToolResult {
  const digitsByByte = Array.from({ length: 256 }, (_, byte) =>
    byte.toString(format.radix).padStart(format.digitsPerByte, "0"),
  )
  const groups = Array.from(new TextEncoder().encode(text), (byte) => digitsByByte[byte])
  return createTextResult("code", groups.join(separator))
}

function parseDigits(text: string, format: DigitFormat): Uint8Array {
  const { radix, digitsPerByte, invalidPattern, name } = format
  rejectCharacters("text", text, invalidPattern, `a ${name} digit`)
  const bytes: number[] = []
  for (const { 0: group, index: offset } of text.matchAll(/\w+/g)) {
    // A short group, such as "1101000", is one byte without its leading zeros.
    if (group.length > digitsPerByte && group.length % digitsPerByte !== 0) {
      const position = describeOffset(text, offset + group.length - 1)
      throw new InputError(
        "text",
        `The byte that ends at ${position} needs ${digitsPerByte} digits`,
      )
    }
    for (let index = 0; index < group.length; index += digitsPerByte) {
      bytes.push(parseInt(group.slice(index, index + digitsPerByte), radix))
    }
  }
  return Uint8Array.from(bytes)
}

function createDecodedResult(bytes: Uint8Array): ToolResult {
  const text = new TextDecoder("utf-8", { ignoreBOM: true }).decode(bytes)
  // The decoder substitutes U+FFFD for an invalid sequence, which then encodes differently.
  if (text.includes("\uFFFD")) {
    const index = new TextEncoder().encode(text).findIndex((byte, at) => byte !== bytes[at])
    if (index !== -1) {
      throw new InputError("text", `This decodes to data, not text: byte ${index + 1} isn’t UTF-8`)
    }
  }
  return createTextResult("text", text)
}
