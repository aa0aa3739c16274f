import { splitGraphemes } from "unicode-segmenter/grapheme"

import { formatCount, formatQuantity } from "@/lib/format"
import { countUtf8Bytes } from "@/lib/text"

import { createRows, createTableResult, createTextResult, type ToolResult } from "../result"

const WORDS_PER_MINUTE = 230
const LINE_BREAK_PATTERN = /\r\n?|\n/
// Chinese and Japanese have no spaces, so each of their characters counts as a word.
const IDEOGRAPH_PATTERN = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/gu

export function countCharacters({ text }: { text: string }): ToolResult {
  let graphemeCount = 0
  let whitespaceCount = 0
  for (const grapheme of splitGraphemes(text)) {
    graphemeCount += 1
    if (grapheme.trim() === "") whitespaceCount += 1
  }
  const wordCount = text
    .replace(IDEOGRAPH_PATTERN, " $& ")
    .split(/\s+/)
    .filter((word) => /[\p{L}\p{N}]/u.test(word)).length
  const rows = createRows({
    Characters: formatCount(graphemeCount),
    "Without spaces": formatCount(graphemeCount - whitespaceCount),
    Words: formatCount(wordCount),
    Lines: formatCount(splitLines(text).length),
    Paragraphs: formatCount(text.split(/\n\s*\n/).filter((part) => part.trim() !== "").length),
    "UTF-8 bytes": formatCount(countUtf8Bytes(text)),
    "Reading time": `${formatCount(Math.ceil(wordCount / WORDS_PER_MINUTE))} min`,
  })
  return createTableResult([{ kind: "table", rows }])
}

/** Keeps the first of each line, in order. Canonically equivalent lines are equal. */
export function removeDuplicateLines(values: {
  text: string
  ignoresCase: boolean
  ignoresPadding: boolean
}): ToolResult {
  const lines = splitLines(values.text)
  const linesByKey = new Map<string, string>()
  for (const line of lines) {
    const trimmedLine = values.ignoresPadding ? line.trim() : line
    const key = (values.ignoresCase ? trimmedLine.toLowerCase() : trimmedLine).normalize()
    if (!linesByKey.has(key)) linesByKey.set(key, line)
  }
  const removed = formatQuantity(lines.length - linesByKey.size, "duplicate")
  const note = `Removed ${removed} and kept ${formatQuantity(linesByKey.size, "line")}.`
  return createTextResult("text", [...linesByKey.values()].join("\n"), note)
}

/** A final line break ends the last line and starts no other. */
function splitLines(text: string): string[] {
  const lines = text.split(LINE_BREAK_PATTERN)
  return lines.at(-1) === "" ? lines.slice(0, -1) : lines
}
