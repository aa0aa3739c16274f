import { screen, waitFor } from "@testing-library/react-native"

import { FAKE_APPLE_EMAIL, FAKE_GOOGLE_EMAIL } from "@/dev/fake-api/auth"
import { createTestContext, fillField, pressButton, renderApp } from "@/testing/render-app"

/** Without `resultUrl`, the browser follows the fake provider's URL, which approves at once. */
async function renderSignIn(providers: string[], resultUrl?: string | null) {
  const context = await createTestContext({ isSignedIn: false })
  context.fakeApi.state.signInProviders = providers
  context.services.browser.openAuthSession = async (url) =>
    resultUrl === undefined ? url : resultUrl
  renderApp(context)
  return { ...context, getSession: () => context.services.secureStorage.items.get("session") }
}

test("only configured providers are shown", async () => {
  await renderSignIn(["google"])
  await screen.findByText("Continue with Google")

  expect(screen.queryByText("Continue with Apple")).toBeNull()
})

test("the provider's code and the PKCE verifier start a session", async () => {
  const { getSession } = await renderSignIn(["apple"])
  await pressButton("Continue with Apple")

  await waitFor(() => expect(getSession()).toContain(FAKE_APPLE_EMAIL))
})

test("an address that the provider does not host is confirmed by a code", async () => {
  const { fakeApi, getSession } = await renderSignIn(["google"])
  await pressButton("Continue with Google")
  await screen.findByText("Confirm your email")
  await fillField("6-digit code", fakeApi.state.codes.get(FAKE_GOOGLE_EMAIL)!)

  await waitFor(() => expect(getSession()).toContain(FAKE_GOOGLE_EMAIL))
})

test.each([
  [null, /was cancelled/],
  ["waypost://sign-in?error=cancelled", /was cancelled/],
  ["waypost://sign-in?error=failed", /didn’t finish/],
  ["waypost://sign-in?code=apple.other-challenge", /has expired/],
])("a browser result of %s shows %s", async (resultUrl, expectedMessage) => {
  await renderSignIn(["apple"], resultUrl)
  await pressButton("Continue with Apple")

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})
