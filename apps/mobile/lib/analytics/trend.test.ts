import fc from "fast-check"

import { describeChange, describeDailyCounts, formatShare, getAxisMaximum } from "./trend"

test.each([
  [124, 100, { label: "+24%", direction: "up" }],
  [0, 8, { label: "−100%", direction: "down" }],
  [999, 1000, { label: "0%", direction: "flat" }],
  [5, 0, null],
])("%i after %i is described as %j", (count, previousCount, expected) => {
  expect(describeChange(count, previousCount)).toEqual(expected)
})

test.each([
  [0, "0%"],
  [1, "<1%"],
  [400, "40%"],
  [999, ">99%"],
  [1000, "100%"],
])("%i of 1,000 is %s", (count, expected) => {
  expect(formatShare(count, 1000)).toBe(expected)
})

test("the axis maximum is even, and between the peak and twice the peak", () => {
  const property = fc.property(fc.integer({ min: 1, max: 1e9 }), (maxCount) => {
    const maximum = getAxisMaximum(maxCount)
    expect(maximum % 2).toBe(0)
    expect(maximum).toBeGreaterThanOrEqual(maxCount)
    expect(maximum).toBeLessThanOrEqual(2 * maxCount)
  })
  fc.assert(property, { seed: 1 })
})

test("the text alternative names the busiest day and today", () => {
  const days = [
    { date: "2027-03-01", visit_count: 9 },
    { date: "2027-03-02", visit_count: 1 },
  ]
  expect(describeDailyCounts(days, "click")).toMatch(
    /Busiest day: .*1.*, 9 clicks. Today: 1 click./,
  )
})
