import { getContrastRatio, getReadableTextColor, parseHexColor } from "./color"

test.each([
  ["#000000", "#FFFFFF", 21],
  ["#FFFFFF", "#767676", 4.54],
  ["#3451F5", "#3451F5", 1],
])("the contrast of %s and %s is %d", (first, second, expected) => {
  expect(getContrastRatio(first, second)).toBeCloseTo(expected, 1)
})

test.each([
  ["#141416", "#FFFFFF"],
  ["#FBBF24", "#000000"],
])("text on %s is %s", (background, expected) => {
  expect(getReadableTextColor(background)).toBe(expected)
})

test.each([
  [" #a1b2c3 ", "#A1B2C3"],
  ["a1b2c3", "#A1B2C3"],
  ["#abc", null],
  ["purple", null],
])("parseHexColor(%j) is %j", (text, expected) => {
  expect(parseHexColor(text)).toBe(expected)
})
