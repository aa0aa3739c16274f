import fc from "fast-check"

import { slugSchema, webUrlSchema } from "./fields"

test.each([
  ["example.org/x ", "https://example.org/x"],
  ["example.org:8080/x", "https://example.org:8080/x"],
  ["http://example.org", "http://example.org"],
])("the address %j is saved as %j", (text, expected) => {
  expect(webUrlSchema.parse(text)).toBe(expected)
})

test.each(["", "example", "two words.org", "javascript:alert(1)", "ftp://example.org"])(
  "the address %j is rejected",
  (text) => {
    expect(webUrlSchema.safeParse(text).success).toBe(false)
  },
)

test("a slug parses the same in any case", () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z0-9-]{6,40}$/), (slug) => {
      expect(slugSchema.parse(slug.toUpperCase())).toBe(slug)
    }),
  )
})
