import { SAMPLE_PHOTO } from "@/lib/tools/sample-photo"
import type { ServerToolName } from "@/lib/tools/tool"
import { ApiError } from "@/services/api/api-error"
import type { Schemas } from "@/services/api/types"

import { defineRoute } from "./route"

type Report = Schemas["ToolReport"]

const HOST_PATTERN = /^(?:https?:\/\/)?([^\s/?#:]+\.[^\s/?#:]+)(?:[/?#:]\S*)?$/i
const PRIVATE_HOST_PATTERN = /^(10|127|192\.168)\.[\d.]+$/

function createReport(
  tone: Report["summary"]["tone"],
  title: string,
  detail: string,
  valuesByLabel: Record<string, string>,
): Report {
  const rows = Object.entries(valuesByLabel).map(([label, value]) => ({ label, value }))
  const sections = rows.length > 0 ? [{ title: null, rows }] : []
  return { summary: { tone, title, detail }, sections, images: [], note: null }
}

const REPORT_FIXTURES: Record<ServerToolName, (host: string) => Report> = {
  dns: (host) =>
    createReport("neutral", "2 records", host, { A: "93.184.215.14", MX: `10 mail.${host}` }),
  ip: (host) => createReport("neutral", "Example Networks", host, { Network: "93.184.215.0/24" }),
  ssl: (host) =>
    host.startsWith("expired.")
      ? createReport("danger", "Expired certificate", "Expired 3 days ago", { Names: host })
      : createReport("success", "Valid certificate", "Expires in 64 days", {
          "Issued by": "Example CA",
          Protocol: "TLS 1.3",
          Names: host,
        }),
  whois: (host) => createReport("neutral", "Registered", host, { Registrar: "Example Registrar" }),
  headers: (host) => createReport("success", "200 OK", host, { "content-type": "text/html" }),
  ping: (host) => createReport("success", "24 ms on average", host, { Fastest: "21 ms" }),
  hosting: (host) => createReport("neutral", "Example Hosting", host, { Server: "nginx" }),
  redirects: (host) => createReport("neutral", "No redirects", host, { 200: `https://${host}/` }),
  "safe-url": (host) =>
    createReport("neutral", "No warning signs found", host, { Certificate: "Valid" }),
  meta: (host) => createReport("neutral", "1 tag", host, { Title: "Example Domain" }),
  cache: (host) =>
    createReport("success", "Snapshot found", "In the Wayback Machine", {
      Snapshot: `https://web.archive.org/web/20260101000000/https://${host}/`,
    }),
  thumbnail: (host) => ({
    ...createReport("success", "1 thumbnail", host, {}),
    images: [
      {
        label: "Small",
        url: "https://i.ytimg.com/vi/aqz-KE-bpKQ/default.jpg",
        data_url: SAMPLE_PHOTO.uri,
        width: 192,
        height: 128,
      },
    ],
  }),
}

function parseHost(input: string): string {
  const host = HOST_PATTERN.exec(input.trim())?.[1]?.toLowerCase()
  if (!host || PRIVATE_HOST_PATTERN.test(host)) {
    throw new ApiError(422, "validation_failed", `input ${input} has no public host`, {
      input: ["Enter a public domain, like example.org"],
    })
  }
  if (host.startsWith("unreachable.")) {
    throw new ApiError(424, "lookup_failed", `host ${host} is unreachable`, {
      input: [`${host} didn’t answer.`],
    })
  }
  return host
}

export const toolRoutes = (Object.keys(REPORT_FIXTURES) as ServerToolName[]).map((name) =>
  defineRoute("post", `/api/tools/${name}`, ({ body }) =>
    REPORT_FIXTURES[name](parseHost(body.input)),
  ),
)
