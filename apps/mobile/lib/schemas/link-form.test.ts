import { getLinkFormValues, linkFormSchema, type LinkFormValues } from "./link-form"

function parseForm(values: Partial<LinkFormValues>) {
  const defaults = getLinkFormValues({ destination_url: "https://example.org/" })
  return linkFormSchema.safeParse({ ...defaults, ...values })
}

const entry = { url: "example.org/a", weight: "50" }
const time = "2027-05-01T10:00:00Z"

test("a typed address is trimmed and gets a scheme", () => {
  const { data } = parseForm({ destination_url: "example.org/x " })
  expect(data?.destination_url).toBe("https://example.org/x")
})

test.each([
  ["", undefined],
  [null, null],
  [" abc ", " abc "],
])("the password value %j is sent as %j", (password, expected) => {
  expect(parseForm({ password }).data!.password).toBe(expected)
})

test.each([
  [{ password: "abc" }, "password"],
  [{ click_limit: "0" }, "click_limit"],
  [{ click_limit: "1.5" }, "click_limit"],
  [{ start_at: time, end_at: "2027-05-01T12:00:00+02:00" }, "end_at"],
  [{ destination_url: "", start_at: time, end_at: time }, "end_at"],
  [{ rotation: [entry] }, "rotation"],
  [{ rotation: [entry, { ...entry, weight: "101" }] }, "rotation.1.weight"],
  [{ rotation: [{ ...entry, weight: "" }, entry] }, "rotation.0.weight"],
])("%j is an error on %s", (values, expectedPath) => {
  const paths = parseForm(values).error?.issues.map((issue) => issue.path.join("."))
  expect(paths).toContain(expectedPath)
})
