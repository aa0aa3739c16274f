import Bowser from "bowser"

import { InputError } from "../input-error"
import { createRows, createTableResult, type ToolResult } from "../result"

const DEVICE_TYPES: Record<string, string> = {
  mobile: "Phone",
  tablet: "Tablet",
  desktop: "Desktop",
  tv: "TV",
  bot: "Bot",
}

export function parseUserAgent({ text }: { text: string }): ToolResult {
  const { browser, engine, os, platform } = Bowser.parse(text)
  const rows = createRows({
    Browser: joinParts(browser.name, browser.version),
    Engine: joinParts(engine.name, engine.version),
    System: joinParts(os.name, os.name === "Windows" ? (os.versionName ?? os.version) : os.version),
    Type: DEVICE_TYPES[platform.type ?? ""],
    Device: joinParts(platform.vendor, platform.model),
  })
  if (rows.length === 0) {
    throw new InputError(
      "text",
      "No known browser or system. Most user agents start with Mozilla/5.0",
    )
  }
  return createTableResult([{ kind: "table", rows }])
}

function joinParts(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(" ")
}
