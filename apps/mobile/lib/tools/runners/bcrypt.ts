import bcrypt from "bcryptjs"

import { InputError } from "../input-error"
import { createTableResult, createTextResult, type Summary, type ToolResult } from "../result"
import type { ToolContext } from "../tool"

const SALT_BYTE_COUNT = 16
/** "$2b$10$" and 22 characters of salt. */
const SALT_LENGTH = 29
const MIN_COST = 4
// Each step doubles the time, and 12 takes several seconds on Hermes.
const MAX_COST = 12
const HASH_PATTERN = /^\$2[aby]\$(\d\d)\$[./A-Za-z\d]{53}$/

// Read here so that bcryptjs is evaluated with this module, inside `loadBcrypt`.
const { encodeBase64, hash: hashWithCallback } = bcrypt

export async function hashPassword(
  { password, cost }: { password: string; cost: number },
  context: ToolContext,
): Promise<ToolResult> {
  const saltDigits = encodeBase64(context.getRandomBytes(SALT_BYTE_COUNT), SALT_BYTE_COUNT)
  const salt = `$2b$${String(cost).padStart(2, "0")}$${saltDigits}`
  return createTextResult("code", await computeHash(password, salt, context))
}

export async function verifyPassword(
  { password, hash }: { password: string; hash: string },
  context: ToolContext,
): Promise<ToolResult> {
  const match = HASH_PATTERN.exec(hash)
  if (!match)
    throw new InputError("hash", "A bcrypt hash starts like $2b$10$ and has 60 characters")
  const cost = Number(match[1])
  if (cost < MIN_COST || cost > MAX_COST) {
    throw new InputError(
      "hash",
      `Its cost is ${cost}. A phone can check ${MIN_COST} to ${MAX_COST}`,
    )
  }
  const isMatch = (await computeHash(password, hash.slice(0, SALT_LENGTH), context)) === hash
  const summary: Summary = isMatch
    ? { tone: "success", title: "They match", detail: "The hash was made from this password." }
    : { tone: "danger", title: "No match", detail: "The hash was made from another password." }
  return createTableResult([{ kind: "table", summary, rows: [] }])
}

function computeHash(password: string, salt: string, context: ToolContext): Promise<string> {
  return new Promise((resolve, reject) => {
    hashWithCallback(
      password,
      salt,
      (error, hash) => (error ? reject(error) : resolve(hash!)),
      context.reportProgress,
    )
  })
}
