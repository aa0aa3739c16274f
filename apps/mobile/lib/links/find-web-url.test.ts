import { findWebUrl } from "./find-web-url"

test.each([
  ["https://example.org/a?b=1#c", "https://example.org/a?b=1#c"],
  ["Spring sale\nhttps://example.org/sale today", "https://example.org/sale"],
  ["Look (https://example.org/sale).", "https://example.org/sale"],
  ["See https://example.org/Mercury_(planet)!", "https://example.org/Mercury_(planet)"],
  ["No address here", null],
])("the address in %j is %s", (text, expected) => {
  expect(findWebUrl(text)).toBe(expected)
})
