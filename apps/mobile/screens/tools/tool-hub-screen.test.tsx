import { screen, waitFor } from "@testing-library/react-native"

import { openHub, openTool } from "@/testing/open-tool"
import { fillField, pressButton } from "@/testing/render-app"

test("a search without a match says so", async () => {
  await openHub()
  await fillField("Search 45 tools", "zzz")

  expect(await screen.findByText("No matching tools")).toBeOnTheScreen()
})

test("a category hides the tools of the others", async () => {
  await openHub()
  await pressButton("Media")

  expect(screen.getByText("EXIF viewer")).toBeOnTheScreen()
  expect(screen.queryByText("DNS lookup")).not.toBeOnTheScreen()
})

test("a starred tool is listed under Favourites", async () => {
  await openTool("md5")
  await pressButton("Add to favourites")
  await pressButton("Back")

  expect(await screen.findByText("Favourites")).toBeOnTheScreen()
})

test("an opened tool is listed under Recent", async () => {
  await openTool("md5")
  await pressButton("Back")

  await waitFor(() => expect(screen.getAllByText("MD5")).toHaveLength(2))
})

test("a guest can go on to sign in", async () => {
  await openHub()
  await pressButton("Sign in")

  expect(await screen.findByRole("button", { name: "Send me a code" })).toBeOnTheScreen()
})
