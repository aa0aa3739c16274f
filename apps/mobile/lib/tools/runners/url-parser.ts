import { toASCII, toUnicode } from "tr46"

import { addMissingScheme } from "@/lib/schemas/fields"

import { InputError } from "../input-error"
import { createRows, createTableResult, type ResultBlock, type ToolResult } from "../result"

export function parseUrl({ text }: { text: string }): ToolResult {
  const address = addMissingScheme(text)
  if (!URL.canParse(address)) {
    throw new InputError("text", "Check the host and port, as in https://example.org:8080/path")
  }
  const url = new URL(address)
  // Expo's URL leaves a Unicode host unconverted.
  const asciiHost = toASCII(url.hostname) ?? url.hostname
  const unicodeHost = toUnicode(asciiHost).domain
  const parts = createRows({
    Scheme: url.protocol.slice(0, -1),
    User: url.username,
    Password: url.password,
    Host: asciiHost,
    "Unicode host": unicodeHost === asciiHost ? undefined : unicodeHost,
    Port: url.port,
    Path: url.pathname,
    Query: url.search.slice(1),
    Fragment: url.hash.slice(1),
  })
  const parameters = Array.from(url.searchParams, ([label, value]) => ({ label, value }))
  const blocks: ResultBlock[] = [{ kind: "table", rows: parts }]
  if (parameters.length > 0) blocks.push({ kind: "table", title: "Parameters", rows: parameters })
  return { ...createTableResult(blocks), containsPassword: url.password !== "" }
}
