import { createFakeApi } from "@/dev/fakeApi"

import { describeError } from "./api-error"
import { createApiClient } from "./client"

function getRequestError(fakeState) {
  const api = createApiClient(createFakeApi(fakeState).httpClient, { getToken: () => null })
  return api.get("/api/config", {}).catch((error) => error)
}

test("an answer that takes 15 s is a timeout", async () => {
  const error = await getRequestError({ delayMilliseconds: 15_000 })

  expect(describeError(error)).toBe("The server took too long to answer. Try again.")
})

test("a failed connection is reported as unreachable", async () => {
  expect((await getRequestError({ isReachable: false })).code).toBe("unreachable")
})
