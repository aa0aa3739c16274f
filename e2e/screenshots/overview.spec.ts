// The screens that the README shows, with an example short domain instead of the test server's.
import { expect, openApp, openTab, pressButton, test } from "../support/fixtures"
import { captureScreen } from "../support/screenshots"
import { getApiUrl, getDemoAccount } from "../support/server"

test("overview", async ({ page }) => {
  await page.route(`${getApiUrl()}/api/**`, async (route) => {
    const response = await route.fetch()
    const body = (await response.text()).replaceAll(
      /("short_url": ?")http:\/\/[^/]+/g,
      "$1https://way.example",
    )
    await route.fulfill({ response, body })
  })
  await openApp(page, await getDemoAccount())
  await expect(page.getByText("Top this week")).toBeVisible()
  await captureScreen(page, "overview-home")

  await openTab(page, "Links")
  await pressButton(page, /spring/)
  await captureScreen(page, "overview-link")

  await page.unrouteAll({ behavior: "ignoreErrors" })
})
