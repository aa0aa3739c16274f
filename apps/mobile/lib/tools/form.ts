import { z } from "zod"

import { formatCount } from "@/lib/format"
import { webUrlSchema } from "@/lib/schemas/fields"
import { countUtf8Bytes } from "@/lib/text"

import { formatByteCount } from "./byte-count"
import type { Field, Fields, FieldValues, InputImage, TextField } from "./fields"
import { describeOffset } from "./input-error"
import type { FormTool } from "./tool"

const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u

export function getDefaultValues(fields: Fields): FieldValues {
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, getDefaultValue(field)]),
  )
}

export function listVisibleFields(fields: Fields, mode: unknown): [string, Field][] {
  return Object.entries(fields).filter(([, field]) => !field.mode || field.mode === mode)
}

/** Validates the fields of `mode`, and drops the values of the others. */
export function createFormSchema(
  fields: Fields,
  mode: unknown,
): z.ZodType<FieldValues, FieldValues> {
  const shape = listVisibleFields(fields, mode).map(([name, field]) => [name, createSchema(field)])
  return z.object(Object.fromEntries(shape)) as z.ZodType<FieldValues, FieldValues>
}

/** Returns `values` with the example for their mode filled in. */
export function applyExample({ examples }: FormTool, values: FieldValues): FieldValues {
  const example = examples.find(({ mode }) => mode === undefined || mode === values.mode)
  return { ...values, ...(example as FieldValues) }
}

function getDefaultValue(field: Field): FieldValues[string] {
  switch (field.kind) {
    case "text":
    case "voice":
      return ""
    case "number":
    case "choice":
    case "switch":
      return field.defaultValue
    case "image":
      return null
  }
}

function createSchema(field: Field): z.ZodType {
  switch (field.kind) {
    case "text":
      return field.format === "url" ? webUrlSchema : createTextSchema(field)
    case "choice":
    case "voice":
      return z.string()
    case "switch":
      return z.boolean()
    case "number": {
      const error = `Enter a whole number from ${field.min} to ${formatCount(field.max)}`
      return z.coerce.number(error).int(error).min(field.min, error).max(field.max, error)
    }
    case "image":
      return z
        .custom<InputImage>((image) => image !== null, "Choose a photo")
        .refine(
          (image) => image.byteCount <= field.maxBytes,
          `Choose a photo under ${formatByteCount(field.maxBytes)}`,
        )
  }
}

function createTextSchema(field: TextField): z.ZodType {
  // Whitespace is part of the input in these formats.
  const isVerbatim = ["prose", "code", "source", "secret"].includes(field.format)
  return (isVerbatim ? z.string() : z.string().trim()).superRefine((text, context) => {
    const message = findTextProblem(field, text)
    if (message) context.addIssue(message)
  })
}

function findTextProblem({ isOptional, maxBytes }: TextField, text: string): string | null {
  if (text === "" && !isOptional) return "Fill this in, or try the example"
  const byteCount = countUtf8Bytes(text)
  if (byteCount > maxBytes) {
    const excess = formatByteCount(byteCount - maxBytes)
    return `This is ${excess} over the limit of ${formatByteCount(maxBytes)}`
  }
  const offset = text.search(LONE_SURROGATE_PATTERN)
  return offset === -1 ? null : `The character at ${describeOffset(text, offset)} is damaged`
}
