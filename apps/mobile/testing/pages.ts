import { fireEvent, screen } from "@testing-library/react-native"

import type { Page } from "@/hooks/use-pages"
import type { Schemas } from "@/services/api/types"

import { createTestContext, openTab, pressButton, renderApp, type TestContext } from "./render-app"

export type PageTestContext = TestContext & { pageId: string; getSavedPage: () => Page }

/** Stores the page /lanterns, which has the blocks "Shows", "Tickets" and "Thanks". */
export async function createPageContext(
  fields: Partial<Schemas["PageCreate"]> = {},
): Promise<PageTestContext> {
  const context = await createTestContext()
  const { id } = await context.api.post("/api/pages", {
    body: {
      title: "Night Lanterns",
      slug: "lanterns",
      blocks: [
        { type: "heading", data: { text: "Shows" } },
        { type: "link_button", data: { label: "Tickets", url: "https://example.org/tickets" } },
        { type: "heading", data: { text: "Thanks" } },
      ],
      ...fields,
    },
  })
  return { ...context, pageId: id, getSavedPage: () => context.fakeApi.state.pages.get(id)!.data }
}

export async function openPageEditor(context: TestContext): Promise<void> {
  renderApp(context)
  await openTab("Pages")
  await pressButton(/lanterns/)
  await pressButton("Edit")
}

export async function savePage(): Promise<void> {
  await pressButton("Save")
  await screen.findByText("Page saved")
}

export async function setSwitch(label: string, value: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText(label), "valueChange", value)
}
