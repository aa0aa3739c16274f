import { Parser } from "htmlparser2"

import type { ToolResult } from "../result"
import { createMinifiedResult } from "./minified-result"

// A browser ignores whitespace beside these tags.
const BLOCK_TAG_PATTERN =
  /^(address|article|aside|blockquote|body|br|caption|col|colgroup|d[dlt]|details|div|fieldset|figcaption|figure|footer|form|h[1-6]|head|header|hr|html|legend|li|main|nav|ol|p|pre|section|summary|table|tbody|td|tfoot|th|thead|tr|ul)$/
const VERBATIM_TAG_PATTERN = /^(pre|textarea|script|style|code|xmp|listing|plaintext)$/
// HTML's whitespace excludes the no-break space, which \s matches.
const WHITESPACE_PATTERN = /[ \t\r\n\f]+/g

type Token = { kind: "text" | "block" | "verbatim"; source: string }

/** Removes comments, and the whitespace that does not render. Tags are copied as they are. */
export function minifyHtml({ text }: { text: string }): ToolResult {
  const tokens = tokenizeHtml(text)
  const isBoundary = (token: Token | undefined) => token === undefined || token.kind === "block"
  const parts = tokens.map(({ kind, source }, index) => {
    if (kind !== "text") return source
    let part = source.replace(WHITESPACE_PATTERN, " ")
    if (isBoundary(tokens[index - 1])) part = part.replace(/^ /, "")
    if (isBoundary(tokens[index + 1])) part = part.replace(/ $/, "")
    return part
  })
  return createMinifiedResult(text, parts.join(""))
}

/** Splits `html` into tokens that cover all of it except its comments. */
function tokenizeHtml(html: string): Token[] {
  const tokens: Token[] = []
  let offset = 0
  let verbatimDepth = 0
  let isInHead = false

  function addToken(kind: Token["kind"]): void {
    const source = html.slice(offset, parser.endIndex + 1)
    // An implied tag has no source of its own.
    if (source === "") return
    offset += source.length
    const previousToken = tokens.at(-1)
    if (kind === "text" && previousToken?.kind === "text") previousToken.source += source
    else tokens.push({ kind, source })
  }

  function addTag(name: string, isOpening: boolean, isImplied: boolean): void {
    if (VERBATIM_TAG_PATTERN.test(name)) verbatimDepth += isOpening ? 1 : -1
    if (name === "head") isInHead = isOpening
    if (!isImplied) addToken(isInHead || BLOCK_TAG_PATTERN.test(name) ? "block" : "verbatim")
  }

  const parser: Parser = new Parser(
    {
      onopentag: (name, _attributes, isImplied) => addTag(name, true, isImplied),
      onclosetag: (name, isImplied) => addTag(name, false, isImplied),
      onprocessinginstruction: () => addToken("block"),
      // Text after a tag that the parser skipped is kept with it, unchanged.
      ontext: (data) => {
        const isPlainText = verbatimDepth === 0 && parser.endIndex + 1 - offset === data.length
        addToken(isPlainText ? "text" : "verbatim")
      },
      oncomment: (data) => {
        const isRemovable =
          verbatimDepth === 0 && html.startsWith("<!--", offset) && !/^(\[if|<!\[endif)/.test(data)
        if (isRemovable) offset = parser.endIndex + 1
        else addToken("verbatim")
      },
    },
    { decodeEntities: false },
  )
  parser.end(html)
  if (offset < html.length) tokens.push({ kind: "verbatim", source: html.slice(offset) })
  return tokens
}
