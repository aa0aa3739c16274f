import { format, type SqlLanguage } from "sql-formatter"

import { formatPosition, InputError } from "../input-error"
import { createTextResult, type ToolResult } from "../result"

// sql-formatter reports a position in its message only.
const PARSE_ERROR_PATTERN =
  /^Parse error(?: at token:|: Unexpected) (.*?) at line (\d+) column (\d+)/s

type Values = { text: string; dialect: SqlLanguage; hasUppercaseKeywords: boolean }

export function formatSql({ text, dialect, hasUppercaseKeywords }: Values): ToolResult {
  try {
    const keywordCase = hasUppercaseKeywords ? "upper" : "preserve"
    return createTextResult("code", format(text, { language: dialect, keywordCase }))
  } catch (error) {
    const [, token, line, column] = PARSE_ERROR_PATTERN.exec((error as Error).message) ?? []
    if (token === undefined) throw error
    const problem = token === "«EOF»" ? "The query ends too early" : `Unexpected ${token}`
    const position = formatPosition(Number(line), Number(column))
    throw new InputError("text", `${problem} at ${position}. Is the dialect right?`)
  }
}
