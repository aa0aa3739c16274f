import { createBlock } from "./blocks"
import { convertToFormValues, createDraft, getPreviewContent } from "./page-form"

const BLANK_VALUES = convertToFormValues({})

test("a draft omits a typed password, and records that it did", () => {
  expect(createDraft({ ...BLANK_VALUES, password: "secret" })).toEqual({
    values: BLANK_VALUES,
    isPasswordOmitted: true,
  })
})

test("a draft keeps the removal of a password", () => {
  expect(createDraft({ ...BLANK_VALUES, password: null }).values.password).toBeNull()
})

test("a preview leaves out and counts unfinished blocks", () => {
  const blocks = [createBlock("1", "link_button"), createBlock("2", "divider")]

  expect(getPreviewContent({ ...BLANK_VALUES, blocks })).toMatchObject({
    content: { blocks: [{ id: "2" }] },
    unfinishedBlockCount: 1,
  })
})

test("a preview has a title before one is typed", () => {
  expect(getPreviewContent(BLANK_VALUES).content.title).toBe("Your page")
})
