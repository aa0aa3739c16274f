import { type ChildNode, CssSyntaxError, parse } from "postcss"

import { formatPosition, InputError } from "../input-error"
import type { ToolResult } from "../result"
import { createMinifiedResult } from "./minified-result"

// Strings and escapes (group 1) are matched so that the whitespace in them is kept.
const WHITESPACE_PATTERN =
  /("[^"\\]*(?:\\.[^"\\]*)*"|'[^'\\]*(?:\\.[^'\\]*)*'|\\[\da-f]{1,6}\s?|\\.)|[ \t\r\n\f]+,?[ \t\r\n\f]*|,[ \t\r\n\f]+/gis

/** Removes comments and whitespace only. No rule is merged, reordered or rewritten. */
export function minifyCss({ text }: { text: string }): ToolResult {
  try {
    return createMinifiedResult(text, printNodes(parse(text, { map: false }).nodes))
  } catch (error) {
    if (!(error instanceof CssSyntaxError)) throw error
    throw new InputError("text", `${error.reason} at ${formatPosition(error.line!, error.column!)}`)
  }
}

function printNodes(nodes: ChildNode[]): string {
  const lastNode = nodes.filter((node) => node.type !== "comment").at(-1)
  return nodes
    .map((node) => printNode(node) + (node.type === "decl" && node !== lastNode ? ";" : ""))
    .join("")
}

function printNode(node: ChildNode): string {
  switch (node.type) {
    case "comment":
      // "/*!" marks a licence.
      return node.text.startsWith("!") ? node.toString() : ""
    case "decl": {
      // Whitespace is part of a custom property's value.
      const value = node.prop.startsWith("--") ? node.value : collapseWhitespace(node.value)
      // postcss moves the "*" or "_" of a legacy browser hack into `raws.before`.
      const hackPrefix = node.raws.before?.match(/[*_]$/)?.[0] ?? ""
      return `${hackPrefix}${node.prop}:${value}${node.important ? "!important" : ""}`
    }
    case "rule":
      return `${collapseWhitespace(node.selector)}{${printNodes(node.nodes)}}`
    case "atrule": {
      const prelude = `@${node.name}${node.params && " "}${collapseWhitespace(node.params)}`
      return node.nodes ? `${prelude}{${printNodes(node.nodes)}}` : `${prelude};`
    }
  }
}

function collapseWhitespace(source: string): string {
  return source.replace(
    WHITESPACE_PATTERN,
    (match, literal?: string) => literal ?? (match.includes(",") ? "," : " "),
  )
}
