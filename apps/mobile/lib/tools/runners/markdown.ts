import { marked } from "marked"

import type { ToolResult } from "../result"

// These tags navigate or open connections in ways that a Content Security Policy does not cover.
const ACTIVE_TAG_PATTERN = /<(?=\/?(base|embed|frame|iframe|link|meta|object|script)\b)/gi

export function convertMarkdown({ text }: { text: string }): ToolResult {
  const html = marked.parse(text, { async: false })
  return {
    text: html,
    blocks: [{ kind: "html", previewHtml: html.replace(ACTIVE_TAG_PATTERN, "&lt;") }],
  }
}
