import { expect, test } from "@playwright/test"

import { createUniqueEmail } from "../support/server"
import { describeContract } from "./backends"

describeContract((getBackend) => {
  test("a guest is unauthorized", async () => {
    await expect(getBackend().guest.get("/api/links", {})).rejects.toMatchObject({ status: 401 })
  })

  test("an incorrect code is rejected", async () => {
    const { guest, readCode } = getBackend()
    const email = createUniqueEmail()
    await guest.post("/api/auth/code", { body: { email } })
    const code = (await readCode(email)) === "000000" ? "000001" : "000000"

    await expect(guest.post("/api/auth/verify", { body: { email, code } })).rejects.toMatchObject({
      status: 422,
      code: "code_incorrect",
    })
  })

  test("signing out revokes the token", async () => {
    const api = await getBackend().signIn()
    await api.post("/api/auth/sign-out", {})

    await expect(api.get("/api/links", {})).rejects.toMatchObject({ status: 401 })
  })
})
