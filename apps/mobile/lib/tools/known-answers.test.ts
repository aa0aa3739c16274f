import { runLocalTool } from "@/testing/run-tool"
import { KNOWN_ANSWERS } from "@/testing/tool-known-answers"

test.each(KNOWN_ANSWERS)("%s gives known answer %#", async (toolId, values, expected) => {
  expect((await runLocalTool(toolId, values)).text).toBe(expected)
})
