import fc from "fast-check"

import { getPercentages } from "./rotation"

test.each([
  { weights: [50, 50], expected: [50, 50] },
  { weights: [3, 1], expected: [75, 25] },
  { weights: [1, 1, 1], expected: [34, 33, 33] },
  { weights: [1, 2], expected: [33, 67] },
  { weights: [0, 0], expected: [0, 0] },
])("weights $weights are $expected percent", ({ weights, expected }) => {
  expect(getPercentages(weights)).toEqual(expected)
})

test("percentages sum to 100", () => {
  const weightLists = fc.array(fc.integer({ min: 1, max: 100 }), { minLength: 2, maxLength: 10 })
  fc.assert(
    fc.property(weightLists, (weights) => {
      expect(getPercentages(weights).reduce((sum, value) => sum + value)).toBe(100)
    }),
  )
})
