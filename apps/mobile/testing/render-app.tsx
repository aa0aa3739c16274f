import { fireEvent, render, screen, userEvent } from "@testing-library/react-native"

import { App } from "@/app"
import { createFakeApi, type FakeApi } from "@/dev/fakeApi"
import { createFakeServices, type FakeServices } from "@/dev/fakes"
import { useConnectivityStore } from "@/hooks/use-connectivity"
import { SESSION_STORAGE_KEY, useSessionStore } from "@/hooks/use-session"
import { useToastStore } from "@/hooks/use-toast"
import { type ApiClient, createApiClient } from "@/services/api/client"

export type TestContext = { fakeApi: FakeApi; services: FakeServices; api: ApiClient }

/** Builds the fakes. Use `api` to create records before rendering. */
export async function createTestContext({ isSignedIn = true } = {}): Promise<TestContext> {
  const fakeApi = createFakeApi()
  const services = createFakeServices(fakeApi.httpClient)
  const session = fakeApi.signIn("owner@example.org")
  if (isSignedIn) await services.secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
  const api = createApiClient(fakeApi.httpClient, { getToken: () => session.token })
  return { fakeApi, services, api }
}

/** Renders the whole app, as at a cold start. */
export function renderApp({ services }: TestContext): void {
  useSessionStore.setState(useSessionStore.getInitialState())
  useConnectivityStore.setState(useConnectivityStore.getInitialState())
  useToastStore.setState(useToastStore.getInitialState())
  render(<App services={services} />)
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press((await screen.findAllByRole("button", { name })).at(-1)!)
}

export async function openTab(name: string): Promise<void> {
  await userEvent.press((await screen.findAllByRole("tab", { name })).at(-1)!)
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1)!, text)
}
