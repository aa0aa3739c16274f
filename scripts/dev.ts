// Runs the development server and Expo together. Expo owns the terminal, for its QR code and keys.
import { spawn } from "node:child_process"

const port = process.env.PORT ?? "8000"
const children = [
  spawn("sh", ["scripts/dev-server.sh"], { stdio: ["ignore", "inherit", "inherit"] }),
  spawn("expo", ["start"], {
    cwd: "apps/mobile",
    stdio: "inherit",
    env: { ...process.env, EXPO_PUBLIC_API_PORT: port },
  }),
]

function stopChildren(): void {
  for (const child of children) child.kill("SIGTERM")
}

process.on("SIGINT", stopChildren)
process.on("SIGTERM", stopChildren)
for (const child of children) {
  child.on("exit", (exitCode) => {
    process.exitCode ??= exitCode ?? 0
    stopChildren()
  })
}
