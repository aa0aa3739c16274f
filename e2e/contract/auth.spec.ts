import { expect, test } from "@playwright/test"

import { createUniqueEmail, createUniqueSlug } from "../support/server"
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

  test("signing out everywhere revokes another device's token", async () => {
    const { signIn } = getBackend()
    const email = createUniqueEmail()
    const otherDevice = await signIn(email)
    await (await signIn(email)).post("/api/auth/sign-out-everywhere", {})

    await expect(otherDevice.get("/api/links", {})).rejects.toMatchObject({ status: 401 })
  })

  test("deleting the account revokes the token", async () => {
    const api = await getBackend().signIn()
    await api.delete("/api/account", {})

    await expect(api.get("/api/links", {})).rejects.toMatchObject({ status: 401 })
  })

  test("deleting the account frees its email and its slugs", async () => {
    const { signIn } = getBackend()
    const email = createUniqueEmail()
    const body = { destination_url: "https://example.org/", slug: createUniqueSlug("spring") }
    const deletedAccount = await signIn(email)
    await deletedAccount.post("/api/links", { body })
    await deletedAccount.delete("/api/account", {})

    const newAccount = await signIn(email)
    const { id } = await newAccount.post("/api/links", { body })
    expect((await newAccount.get("/api/links", {})).items).toMatchObject([{ id }])
  })
})
