import fc from "fast-check"

import { countUtf8Bytes } from "@/lib/text"
import { runLocalTool } from "@/testing/run-tool"

import { addEntry, createRunEntry, createScanEntry, type HistoryEntry } from "./history"
import { getTool } from "./registry"
import { createTextResult } from "./result"
import type { FormTool } from "./tool"

const TIME = new Date("2027-01-03T10:00:00Z")

function createEntry(input: string, output = "") {
  const tool = getTool("base64") as FormTool
  return createRunEntry(tool, { text: input }, createTextResult("code", output), TIME)!
}

function createHistory(entries: HistoryEntry[]) {
  return entries.reduce<HistoryEntry[]>(addEntry, [])
}

test("the history keeps the newest 20 runs, newest first", () => {
  const entries = Array.from({ length: 25 }, (_, index) => createEntry(String(index)))

  expect(createHistory(entries)).toEqual(entries.slice(5).reverse())
})

test("a large result is dropped, and its input kept", () => {
  expect(createHistory([createEntry("a", "b".repeat(9000))])).toEqual([
    { at: TIME.toISOString(), title: "a", values: { text: "a" } },
  ])
})

test("a large input leaves its title alone", () => {
  expect(createHistory([createEntry("a".repeat(9000))])).toEqual([
    { at: TIME.toISOString(), title: `${"a".repeat(60)}…` },
  ])
})

test("a history stays under 48 KB", () => {
  const lengths = fc.array(fc.integer({ min: 1, max: 1500 }), { minLength: 20, maxLength: 25 })
  fc.assert(
    fc.property(lengths, (values) => {
      const entries = values.map((length) => createEntry("茶".repeat(length), "🙂".repeat(length)))

      expect(countUtf8Bytes(JSON.stringify(createHistory(entries)))).toBeLessThan(48_000)
    }),
    { numRuns: 20 },
  )
})

test.each([
  ["password", {}],
  ["bcrypt", { password: "secret", cost: 4 }],
  ["url-parser", { text: "https://user:secret@example.org" }],
] as const)("a run of %s with a password is not stored", async (toolId, values) => {
  const result = await runLocalTool(toolId, values)

  expect(createRunEntry(getTool(toolId) as FormTool, values, result, TIME)).toBeNull()
})

test.each([
  "WIFI:T:WPA;S:Cafe;P:secret;;",
  " wifi:S:Cafe;P:secret;;",
  "otpauth://totp/a?secret=JBSWY3DP",
  "https://user:secret@example.org",
])("the scan %s is not stored", (text) => {
  expect(createScanEntry(text, TIME)).toBeNull()
})

test.each([
  ["https://example.org:8443/@me", "link"],
  ["javascript:alert(1)", "text"],
])("the scan %s is stored as a %s", (text, kind) => {
  expect(createScanEntry(text, TIME)?.result).toEqual({ text, blocks: [{ kind }] })
})
