import { runLocalTool } from "@/testing/run-tool"

import type { FieldValues } from "./fields"
import { searchTools, TOOLS } from "./registry"
import { TOOL_COUNT } from "./tool-count"

test("TOOL_COUNT is the number of distinct tools", () => {
  expect([TOOLS.length, new Set(TOOLS.map(({ id }) => id)).size]).toEqual([TOOL_COUNT, TOOL_COUNT])
})

test.each(
  TOOLS.flatMap((tool) =>
    tool.kind === "form" && !tool.needsConnection
      ? tool.examples.map((example) => [tool.id, example as FieldValues] as const)
      : [],
  ),
)("an example of %s runs", async (toolId, example) => {
  expect((await runLocalTool(toolId, example)).text).not.toBe("")
})

test.each([
  ["GUID", "uuid"],
  ["color", "color"],
  ["minify css", "css-minifier"],
  ["user-agent", "user-agent"],
  ["ip", "ip"],
])("searching for %s finds %s first", (query, toolId) => {
  expect(searchTools(query)[0]?.id).toBe(toolId)
})
