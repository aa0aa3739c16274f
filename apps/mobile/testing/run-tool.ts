import type { FieldValues, InputImage } from "@/lib/tools/fields"
import { createFormSchema, getDefaultValues } from "@/lib/tools/form"
import { InputError } from "@/lib/tools/input-error"
import { getTool, type ToolId } from "@/lib/tools/registry"
import type { ToolResult } from "@/lib/tools/result"
import { runTool } from "@/lib/tools/run-tool"
import type { FormTool, ToolContext } from "@/lib/tools/tool"

const LOCAL_CONTEXT: ToolContext = {
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  reportProgress: () => {},
  fetchReport: (name) => Promise.reject(new Error(`Tool "${name}" is not local`)),
}

/** Validates and runs a tool as its form does. A field that `values` omits has its default. */
export async function runLocalTool(
  toolId: ToolId,
  values: FieldValues,
  context: Partial<ToolContext> = {},
): Promise<ToolResult> {
  const tool = getTool(toolId) as FormTool
  const formValues = { ...getDefaultValues(tool.fields), ...values }
  const { data, error } = createFormSchema(tool.fields, formValues.mode).safeParse(formValues)
  if (error) throw new InputError(String(error.issues[0]!.path[0]), error.issues[0]!.message)
  return runTool(tool, data, { ...LOCAL_CONTEXT, ...context })
}

export function createInputImage(bytes: Uint8Array): InputImage {
  return {
    uri: "file:///photo",
    name: "photo",
    byteCount: bytes.length,
    readBytes: async () => bytes,
  }
}
