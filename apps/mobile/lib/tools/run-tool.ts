import type { FieldValues } from "./fields"
import { InputError } from "./input-error"
import type { ToolResult } from "./result"
import type { FormTool, ToolContext } from "./tool"

/** `values` must have passed `createFormSchema`. */
export async function runTool(
  tool: FormTool,
  values: FieldValues,
  context: ToolContext,
): Promise<ToolResult> {
  try {
    return await tool.run(values, context)
  } catch (error) {
    // The parsers are recursive, so deep nesting overflows the stack.
    const isStackOverflow = error instanceof RangeError && /stack/i.test(error.message)
    throw isStackOverflow ? new InputError("text", "This is nested too deeply to process") : error
  }
}
