// Starts a temporary server and serves the browser preview, for the whole test run.
import { execFileSync, spawn } from "node:child_process"
import { once } from "node:events"
import { createServer } from "node:http"
import path from "node:path"

import { expect } from "@playwright/test"
import getPort from "get-port"
import sirv from "sirv"

const ROOT_DIRECTORY = path.resolve(__dirname, "../..")
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "apps/mobile/dev")

export default async function startServers(): Promise<() => Promise<void>> {
  if (!process.env.REUSE_PREVIEW_BUILD) buildPreview()

  const [port, realtimePort, previewPort] = [await getPort(), await getPort(), await getPort()]
  const apiUrl = `http://127.0.0.1:${port}`
  const server = spawn("sh", ["scripts/dev-server.sh", "--temporary"], {
    cwd: ROOT_DIRECTORY,
    stdio: ["ignore", process.env.SHOW_SERVER_OUTPUT ? "inherit" : "ignore", "inherit"],
    env: {
      ...process.env,
      PORT: String(port),
      REALTIME_PORT: String(realtimePort),
      PUBLIC_URL: apiUrl,
    },
  })
  const serverExit = once(server, "exit")
  const previewServer = createServer(sirv(path.join(PREVIEW_DIRECTORY, "dist"), { single: true }))
  previewServer.listen(previewPort, "127.0.0.1")

  async function stopServers(): Promise<void> {
    previewServer.close()
    server.kill("SIGTERM")
    await serverExit
  }

  try {
    await expect(async () => {
      expect((await fetch(`${apiUrl}/api/health`)).ok).toBe(true)
    }).toPass({ timeout: 120_000 })
  } catch (error) {
    await stopServers()
    throw error
  }
  process.env.E2E_API_URL = apiUrl
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewPort}`
  return stopServers
}

function buildPreview(): void {
  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: PREVIEW_DIRECTORY,
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1" },
  })
}
