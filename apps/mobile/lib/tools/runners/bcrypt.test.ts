import { runLocalTool } from "@/testing/run-tool"

afterEach(() => jest.restoreAllMocks())

test.each([
  ["é".repeat(36), "They match"],
  [`${"é".repeat(35)}e`, "No match"],
])("checking %s against a new hash says '%s'", async (password, expected) => {
  const { text: hash } = await runLocalTool("bcrypt", { password: "é".repeat(36), cost: 4 })

  const { text } = await runLocalTool("bcrypt", { mode: "verify", password, hash })

  expect(text).toContain(expected)
})

test("the salt comes from the given random bytes", async () => {
  const getRandomBytes = (byteCount: number) => new Uint8Array(byteCount)

  const { text } = await runLocalTool("bcrypt", { password: "a", cost: 4 }, { getRandomBytes })

  expect(text.slice(0, 29)).toBe(`$2b$04$${".".repeat(22)}`)
})

test("hashing reports its progress up to 1", async () => {
  const reportProgress = jest.fn()

  await runLocalTool("bcrypt", { password: "a", cost: 4 }, { reportProgress })

  expect(reportProgress).toHaveBeenLastCalledWith(1)
})

test("hashing lets a timer run where setImmediate is a microtask, as in React Native", async () => {
  jest.resetModules()
  jest.spyOn(globalThis, "setImmediate").mockImplementation((callback) => {
    void Promise.resolve().then(callback)
  })
  const onTimeout = jest.fn()
  setTimeout(onTimeout)

  await runLocalTool("bcrypt", { password: "a", cost: 4 })

  expect(onTimeout).toHaveBeenCalled()
})
