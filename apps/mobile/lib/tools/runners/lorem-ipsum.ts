import { loremIpsum } from "lorem-ipsum"

import { createTextResult, type ToolResult } from "../result"
import type { ToolContext } from "../tool"
import { createRandomSource } from "./random"

export function generateLoremIpsum(
  { count, units }: { count: number; units: "paragraphs" | "sentences" | "words" },
  { getRandomBytes }: ToolContext,
): ToolResult {
  const random = createRandomSource(getRandomBytes).getFraction
  return createTextResult("text", loremIpsum({ count, units, random, suffix: "\n\n" }))
}
