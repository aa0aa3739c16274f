import fc from "fast-check"

import { applyUtmParameters, readUtmParameters } from "./utm"

test.each([
  ["https://a.example/", { source: "mail" }, "https://a.example/?utm_source=mail"],
  [
    "https://a.example/?f[0]=a&x#t",
    { term: "a b" },
    "https://a.example/?f[0]=a&x&utm_term=a%20b#t",
  ],
  ["https://a.example/?utm_source=a&k=1", { source: "b" }, "https://a.example/?utm_source=b&k=1"],
  ["https://a.example/?utm_source=a#top", { source: " " }, "https://a.example/#top"],
  ["https://a.example/?utm_source=a", { medium: "" }, "https://a.example/?utm_source=a"],
  ["https://a.example/#/x?y", { source: "a" }, "https://a.example/?utm_source=a#/x?y"],
])("%s with %j is %s", (url, parameters, expected) => {
  expect(applyUtmParameters(url, parameters)).toBe(expected)
})

test.each([
  ["https://a.example/?utm_source=a+b%26c", "a b&c"],
  ["https://a.example/?utm_source=50%", "50%"],
  ["https://a.example/#?utm_source=a", ""],
])("the source of %s is %j", (url, expected) => {
  expect(readUtmParameters(url).source).toBe(expected)
})

test("an applied value is read back", () => {
  const property = fc.property(fc.string({ unit: "grapheme" }), (campaign) => {
    const url = applyUtmParameters("https://a.example/?k=1#top", { campaign })
    expect(readUtmParameters(url).campaign).toBe(campaign.trim())
  })
  fc.assert(property, { seed: 1 })
})
