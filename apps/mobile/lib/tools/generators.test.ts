import fc from "fast-check"

import { runLocalTool } from "@/testing/run-tool"

import { createRandomSource } from "./runners/random"

const getZeroBytes = (byteCount: number) => new Uint8Array(byteCount)

test("a UUID sets the version and variant bits of RFC 9562 on the random bytes", async () => {
  const { text } = await runLocalTool("uuid", {}, { getRandomBytes: getZeroBytes })

  expect(text).toBe("00000000-0000-4000-8000-000000000000")
})

test("each UUID of a batch is different", async () => {
  const { text } = await runLocalTool("uuid", { count: 1000 })

  expect(new Set(text.split("\n")).size).toBe(1000)
})

test("a password has its length and every chosen kind of character", () =>
  fc.assert(
    fc.asyncProperty(fc.integer({ min: 4, max: 256 }), async (length) => {
      const { text } = await runLocalTool("password", { length })

      expect(text).toMatch(new RegExp(`^(?=.*[a-z])(?=.*[A-Z])(?=.*\\d)(?=.*[\\W_]).{${length}}$`))
    }),
  ))

test("a password leaves out the kinds that are off, and look-alikes", async () => {
  const values = { length: 256, hasUppercase: false, hasSymbols: false, avoidsAmbiguous: true }

  expect((await runLocalTool("password", values)).text).toMatch(/^[a-km-np-z2-9]+$/)
})

test("a random index skips the values that would bias it", () => {
  const bytes = new Uint8Array(1024)
  bytes.set([0xff, 0xff, 0xff, 0xff, 0, 0, 0, 7])

  expect(createRandomSource(() => bytes).getIndex(10)).toBe(7)
})

test.each([
  ["words", " "],
  ["sentences", ". "],
  ["paragraphs", "\n\n"],
])("lorem ipsum has the requested number of %s", async (units, separator) => {
  const { text } = await runLocalTool("lorem-ipsum", { units, count: 7 })

  expect(text.split(separator)).toHaveLength(7)
})
