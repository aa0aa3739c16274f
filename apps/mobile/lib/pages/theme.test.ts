import fc from "fast-check"

import { getContrastRatio } from "@/lib/color"

import { DEFAULT_THEME, getButtonLabelColor, getContrastWarning, getInitials } from "./theme"
import { THEME_PRESETS } from "./theme-presets"

const hexColor = fc.stringMatching(/^#[0-9a-f]{6}$/)

test.each(THEME_PRESETS)("the $name preset has no contrast warning", ({ theme }) => {
  expect(getContrastWarning(theme)).toBeNull()
})

test.each([
  [{ text: "#999999" }, "text is hard to read"],
  [{ bg2: "#222222" }, "text is hard to read"],
  [{ button: "#fefefe" }, "buttons blend"],
])("a white page with %j warns that the %s", (changes, expectedText) => {
  expect(getContrastWarning({ ...DEFAULT_THEME, ...changes })).toContain(expectedText)
})

test("a solid button's label is readable in any colours", () => {
  fc.assert(
    fc.property(fc.record({ bg: hexColor, text: hexColor, button: hexColor }), (colors) => {
      const labelColor = getButtonLabelColor({ ...DEFAULT_THEME, ...colors })
      expect(getContrastRatio(labelColor, colors.button)).toBeGreaterThanOrEqual(4.5)
    }),
  )
})

test.each([
  ["night lanterns trio", "NL"],
  ["🙂 Émile", "É"],
  ["", ""],
])("the initials of %j are %j", (title, expected) => {
  expect(getInitials(title)).toBe(expected)
})
