import { defineConfig, devices } from "@playwright/test"
import which from "which"

export default defineConfig({
  globalSetup: "./support/global-setup.ts",
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    // Bot lists match HeadlessChrome, so visits need a real browser's user agent.
    userAgent: devices["Pixel 7"].userAgent,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    permissions: ["clipboard-read", "clipboard-write"],
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      // No host but the loopback ones resolves.
      args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost"],
    },
  },
  projects: [
    { name: "contract", testDir: "contract" },
    { name: "flows", testDir: "flows" },
    { name: "benchmarks", testDir: "benchmarks", timeout: 300_000 },
    {
      name: "screenshots",
      testDir: "screenshots",
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
})
