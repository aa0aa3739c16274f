import { CODE_TOOLS } from "./definitions/code"
import { ENCODING_TOOLS } from "./definitions/encoding"
import { GENERATOR_TOOLS } from "./definitions/generators"
import { MEDIA_TOOLS } from "./definitions/media"
import { SERVER_TOOLS } from "./definitions/server"
import type { FormTool, ScannerTool, ToolCategory } from "./tool"

export const CATEGORIES: { value: ToolCategory; label: string }[] = [
  { value: "network", label: "Network" },
  { value: "encoding", label: "Encoding" },
  { value: "generators", label: "Generators" },
  { value: "code", label: "Code and text" },
  { value: "media", label: "Media" },
]

const DEFINITIONS = [
  ...ENCODING_TOOLS,
  ...GENERATOR_TOOLS,
  ...CODE_TOOLS,
  ...MEDIA_TOOLS,
  ...SERVER_TOOLS,
]

export type ToolId = (typeof DEFINITIONS)[number]["id"]
export type Tool = FormTool<ToolId> | ScannerTool<ToolId>

export const TOOLS: Tool[] = DEFINITIONS

export function getTool(toolId: string): Tool {
  const tool = TOOLS.find(({ id }) => id === toolId)
  if (!tool) throw new Error(`toolId "${toolId}" is not in the registry`)
  return tool
}

/** Returns the tools in which each word of `query` starts a word, with matches in the name first. */
export function searchTools(query: string): Tool[] {
  const prefixes = splitWords(query)
  function containsPrefixes(text: string): boolean {
    const words = splitWords(text)
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)))
  }
  return [
    ...new Set([
      ...TOOLS.filter(({ name }) => name.toLowerCase().startsWith(query.toLowerCase())),
      ...TOOLS.filter(({ name }) => containsPrefixes(name)),
      ...TOOLS.filter((tool) =>
        containsPrefixes(`${tool.name} ${tool.synonyms} ${tool.description}`),
      ),
    ]),
  ]
}

function splitWords(text: string): string[] {
  return text.toLowerCase().split(/[\s,-]+/)
}
