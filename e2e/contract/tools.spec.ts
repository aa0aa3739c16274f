import { expect, test } from "@playwright/test"

import { SERVER_TOOLS } from "@/lib/tools/definitions/server"

import { describeContract } from "./backends"

describeContract((getBackend) => {
  for (const { id, examples } of SERVER_TOOLS) {
    test(`${id} gives a guest a report for its example`, async () => {
      const body = { input: String(examples[0]!.input) }

      const { sections, images } = await getBackend().guest.post(`/api/tools/${id}`, { body })

      expect([...sections.flatMap(({ rows }) => rows), ...images]).not.toEqual([])
    })
  }

  test("an expired certificate is a result", async () => {
    const body = { input: "https://expired.example.org/page" }

    const { summary } = await getBackend().guest.post("/api/tools/ssl", { body })

    expect(summary.tone).toBe("danger")
  })

  for (const [input, status, code] of [
    ["not a host", 422, "validation_failed"],
    ["unreachable.example.org", 424, "lookup_failed"],
  ] as const) {
    test(`"${input}" is a ${status} with its reason on the field`, async () => {
      await expect(
        getBackend().guest.post("/api/tools/headers", { body: { input } }),
      ).rejects.toMatchObject({ status, code, fieldErrors: { input: [expect.any(String)] } })
    })
  }
})
