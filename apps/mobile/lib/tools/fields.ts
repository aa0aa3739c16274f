// The inputs that a tool can declare. One form component renders all of them.
import type { PickedImage } from "@/services/photo-library"

export const KILOBYTE = 1000
export const MEGABYTE = 1000 * KILOBYTE
const DEFAULT_MAX_BYTES = 2 * KILOBYTE

type BaseField = {
  label: string
  /** Shows the field only while the tool's `mode` field has this value. */
  mode?: string
}

/**
 * Selects the keyboard. "prose", "code" and "source" are multi-line, and "source" is for a
 * programming language. "line" and "prose" are auto-corrected.
 * "url" must be a web address, while "address" can be anything, such as a bare host.
 */
export type TextFormat =
  | "line"
  | "word"
  | "prose"
  | "code"
  | "source"
  | "url"
  | "address"
  | "email"
  | "phone"
  | "secret"

export type TextField = BaseField & {
  kind: "text"
  format: TextFormat
  /** The limit, in UTF-8. */
  maxBytes: number
  placeholder?: string
  hint?: string
  isOptional?: boolean
}
export type NumberField = BaseField & {
  kind: "number"
  min: number
  max: number
  defaultValue: number
}
export type ChoiceField<Value extends string = string> = BaseField & {
  kind: "choice"
  /** Labels by value. */
  options: Record<Value, string>
  defaultValue: Value
}
export type SwitchField = BaseField & { kind: "switch"; defaultValue: boolean }
export type ImageField = BaseField & { kind: "image"; maxBytes: number }
/** The identifier of one of the device's voices, or "" for its default. */
export type VoiceField = BaseField & { kind: "voice" }

export type Field = TextField | NumberField | ChoiceField | SwitchField | ImageField | VoiceField
export type Fields = Record<string, Field>

export type InputImage = Pick<PickedImage, "uri" | "name" | "byteCount" | "readBytes">
export type FieldValues = Record<string, string | number | boolean | InputImage | null>

/** The validated values of `F`. A field of another mode is absent at run time. */
export type ValuesOf<F extends Fields> = {
  [Name in keyof F]: F[Name] extends ChoiceField<infer Value>
    ? Value
    : {
        text: string
        number: number
        choice: string
        switch: boolean
        image: InputImage
        voice: string
      }[F[Name]["kind"]]
}

export function defineText(
  label: string,
  format: TextFormat,
  options: Partial<Omit<TextField, "kind" | "label" | "format">> = {},
): TextField {
  return { kind: "text", label, format, maxBytes: DEFAULT_MAX_BYTES, ...options }
}

export function defineNumber(
  label: string,
  options: Omit<NumberField, "kind" | "label">,
): NumberField {
  return { kind: "number", label, ...options }
}

export function defineChoice<Value extends string>(
  label: string,
  options: Record<Value, string>,
  defaultValue: NoInfer<Value> = Object.keys(options)[0] as Value,
): ChoiceField<Value> {
  return { kind: "choice", label, options, defaultValue }
}

export function defineSwitch(label: string, defaultValue: boolean, mode?: string): SwitchField {
  return { kind: "switch", label, defaultValue, mode }
}
