import { createNewValues, getDesign } from "./form"
import { layOutSheet } from "./print-sheet"

const DESIGN = getDesign(createNewValues({}))

test.each([
  ["A4", 50, 12],
  ["Letter", 80, 6],
  ["A4", 160, 1],
] as const)("%s with codes of %d mm holds %d", (paper, codeWidth, expected) => {
  expect(layOutSheet(DESIGN, paper, codeWidth).positions).toHaveLength(expected)
})

test.each(["A4", "Letter"] as const)("the largest framed code fits on %s", (paper) => {
  expect(layOutSheet({ ...DESIGN, frame: "footer" }, paper, 160).positions).toHaveLength(1)
})
