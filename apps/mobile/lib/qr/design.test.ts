import { COLOR_PRESETS, getGradientDirection, getLogoLayout } from "./design"
import { getColorWarning } from "./scan-check"

test("a logo is at most 20% of the code's width, in every version", () => {
  for (let moduleCount = 21; moduleCount <= 177; moduleCount += 4) {
    expect(getLogoLayout(moduleCount).logoWidth).toBeLessThanOrEqual(moduleCount * 0.2)
  }
})

test.each([
  [0, ["0%", "50%", "100%", "50%"]],
  [45, ["0%", "0%", "100%", "100%"]],
  [270, ["50%", "100%", "50%", "0%"]],
])("a gradient at %d° runs along %j", (angle, expected) => {
  expect(getGradientDirection(angle)).toEqual(expected)
})

test.each([
  [{ fg: "#969696", fg2: null, bg: "#FFFFFF" }, /^Low contrast \(2\.9:1\)/],
  [{ fg: "#000000", fg2: "#FFFF00", bg: "#FFFFFF" }, /^Low contrast/],
  [{ fg: "#FFFFFF", fg2: null, bg: "#000000" }, /light code on a dark background/],
])("the colours %j get a warning", (colors, expected) => {
  expect(getColorWarning(colors)).toMatch(expected)
})

test.each([...COLOR_PRESETS, { name: "Grey at 3:1", fg: "#949494", fg2: null }])(
  "$name on white gets no warning",
  (colors) => {
    expect(getColorWarning({ ...colors, bg: "#FFFFFF" })).toBeNull()
  },
)
