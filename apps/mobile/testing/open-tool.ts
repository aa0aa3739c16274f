import { screen, userEvent } from "@testing-library/react-native"

import { getTool, type ToolId } from "@/lib/tools/registry"

import {
  createTestContext,
  fillField,
  pressButton,
  renderApp,
  type TestContext,
} from "./render-app"

/** Renders the app for a guest, and opens the hub. */
export async function openHub(): Promise<TestContext> {
  const context = await createTestContext({ isSignedIn: false })
  renderApp(context)
  await pressButton("Use the tools without signing in")
  return context
}

export async function pressTool(toolId: ToolId): Promise<void> {
  await userEvent.press(await screen.findByText(getTool(toolId).description))
}

export async function openTool(toolId: ToolId): Promise<TestContext> {
  const context = await openHub()
  await pressTool(toolId)
  return context
}

export async function runWithText(label: string, text: string): Promise<void> {
  await fillField(label, text)
  await pressButton("Run")
}

export async function runExample(): Promise<void> {
  await pressButton("Example")
  await pressButton("Run")
}
