import { printParseErrorCode, visit } from "jsonc-parser/lib/esm/main.js"

// The package's default entry is a UMD build, whose requires Metro cannot follow.
import { countUtf8Bytes } from "@/lib/text"

import { formatByteCount } from "../byte-count"
import { describeOffset, InputError } from "../input-error"
import type { ToolResult } from "../result"

const INDENTS = { two: "  ", four: "    ", tab: "\t", none: "" }
// Indentation makes the output grow with the square of the depth.
const MAX_DEPTH = 100
const PROBLEMS: Record<string, string> = {
  PropertyNameExpected: "Expected a name in double quotes",
  ValueExpected: "Expected a value",
  ColonExpected: "Expected “:”",
  CommaExpected: "Expected “,”",
  CloseBraceExpected: "Expected “}”",
  CloseBracketExpected: "Expected “]”",
  EndOfFileExpected: "Unexpected text after the end",
  InvalidCommentToken: "JSON doesn’t allow the comment",
  UnexpectedEndOfString: "Unclosed string",
  UnexpectedEndOfNumber: "Unfinished number",
  InvalidUnicode: "Invalid \\u escape in the string",
  InvalidEscapeCharacter: "Invalid escape in the string",
  InvalidCharacter: "Unescaped control character in the string",
}

/** Copies each token from the source, so that large numbers and repeated names are unchanged. */
export function formatJson(values: {
  text: string
  indentation: keyof typeof INDENTS
}): ToolResult {
  const text = values.text.replace(/^\uFEFF/, "")
  const indent = INDENTS[values.indentation]
  const parts: string[] = []
  let depth = 0
  let isContainerEmpty = false

  function rejectInput(problem: string, offset: number): never {
    throw new InputError("text", `${problem} at ${describeOffset(text, offset)}`)
  }
  function startLine(): void {
    if (indent) parts.push(`\n${indent.repeat(depth)}`)
  }
  function addToken(offset: number, length: number): void {
    if (isContainerEmpty) startLine()
    isContainerEmpty = false
    parts.push(text.slice(offset, offset + length))
  }
  function openContainer(offset: number): void {
    if (depth === MAX_DEPTH) rejectInput(`Nested more than ${MAX_DEPTH} levels deep`, offset)
    addToken(offset, 1)
    depth += 1
    isContainerEmpty = true
  }
  function closeContainer(offset: number): void {
    depth -= 1
    if (!isContainerEmpty) startLine()
    isContainerEmpty = false
    addToken(offset, 1)
  }

  visit(
    text,
    {
      onObjectBegin: openContainer,
      onArrayBegin: openContainer,
      onObjectEnd: closeContainer,
      onArrayEnd: closeContainer,
      onObjectProperty: (_name, offset, length) => addToken(offset, length),
      onLiteralValue: (_value, offset, length) => addToken(offset, length),
      onSeparator: (separator) => {
        parts.push(separator === ":" && indent ? ": " : separator)
        if (separator === ",") startLine()
      },
      onError: (code, offset) =>
        rejectInput(PROBLEMS[printParseErrorCode(code)] ?? "Unexpected text", offset),
    },
    { disallowComments: true },
  )

  const output = parts.join("")
  const detail = formatByteCount(countUtf8Bytes(output))
  return {
    text: output,
    blocks: [
      { kind: "table", summary: { tone: "success", title: "Valid JSON", detail }, rows: [] },
      { kind: "code" },
    ],
  }
}
