import type { Schemas } from "@/services/api/types"

import type { Fields, FieldValues, ValuesOf } from "./fields"
import type { ToolResult } from "./result"

export type ServerToolName =
  | "dns"
  | "ip"
  | "ssl"
  | "whois"
  | "headers"
  | "ping"
  | "hosting"
  | "redirects"
  | "safe-url"
  | "meta"
  | "cache"
  | "thumbnail"

/** What a tool needs from outside `lib/`. */
export type ToolContext = {
  /** Cryptographically secure. */
  getRandomBytes: (byteCount: number) => Uint8Array
  /** `fraction` is in [0, 1]. */
  reportProgress: (fraction: number) => void
  fetchReport: (name: ServerToolName, input: string) => Promise<Schemas["ToolReport"]>
}

export type ToolCategory = "network" | "encoding" | "generators" | "code" | "media"

export type ToolListing<Id extends string = string> = {
  id: Id
  name: string
  description: string
  category: ToolCategory
  /** Other words that the search matches. */
  synonyms: string
}

type Form<F extends Fields, Values> = {
  fields: F
  /** One for each mode. A field that an example omits keeps its value. */
  examples: Partial<Values>[]
  needsConnection?: boolean
  /** Keeps every run out of the history. */
  handlesPasswords?: boolean
  /** Throws `InputError` for input that the fields' own rules cannot reject. */
  run: (values: Values, context: ToolContext) => ToolResult | Promise<ToolResult>
}

export type FormTool<Id extends string = string> = ToolListing<Id> &
  Form<Fields, FieldValues> & { kind: "form" }
/** Takes its input from the QR reader instead of a form. */
export type ScannerTool<Id extends string = string> = ToolListing<Id> & { kind: "scanner" }

/** Checks `examples` and `run` against `fields`, then erases those types for the registry. */
export function defineTool<Id extends string, F extends Fields>(
  definition: ToolListing<Id> & Form<F, NoInfer<ValuesOf<F>>>,
): FormTool<Id> {
  return { ...definition, kind: "form" } as unknown as FormTool<Id>
}
