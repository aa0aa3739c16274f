import { MAX_CACHE_LENGTH, serializeCache } from "./offline-cache"

function roundTripQueries(queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries
}

test("the oldest queries are dropped past the size limit", () => {
  const data = "x".repeat(MAX_CACHE_LENGTH * 0.4)
  const queries = [1, 3, 2].map((dataUpdatedAt) => ({ state: { data, dataUpdatedAt } }))

  expect(roundTripQueries(queries).map((query) => query.state.dataUpdatedAt)).toEqual([3, 2])
})

test("a query's redact function is applied to its data", () => {
  const query = { meta: { redact: () => "redacted" }, state: { data: "secret" } }

  expect(roundTripQueries([query])[0].state.data).toBe("redacted")
})
