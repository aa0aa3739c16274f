import { defineText } from "../fields"
import { convertReport } from "../result"
import { defineTool, type FormTool, type ServerToolName, type ToolListing } from "../tool"

type Input = { label: string; example: string }

const DOMAIN = { label: "Domain", example: "example.org" }
const WEB_ADDRESS = { label: "Web address", example: "https://example.org" }

function defineServerTool<Id extends ServerToolName>({
  input,
  category = "network",
  ...listing
}: Omit<ToolListing<Id>, "category"> & {
  category?: "media" | "network"
  input: Input
}): FormTool<Id> {
  return defineTool({
    ...listing,
    category,
    needsConnection: true,
    fields: { input: defineText(input.label, "address", { placeholder: input.example }) },
    examples: [{ input: input.example }],
    run: async (values, { fetchReport }) =>
      convertReport(await fetchReport(listing.id, values.input)),
  })
}

export const SERVER_TOOLS = [
  defineServerTool({
    id: "dns",
    name: "DNS lookup",
    description: "Records for a domain",
    synonyms: "dig nslookup mx txt cname nameserver spf",
    input: DOMAIN,
  }),
  defineServerTool({
    id: "ip",
    name: "IP lookup",
    description: "Who an address belongs to",
    synonyms: "ipv4 ipv6 reverse ptr isp owner",
    input: { label: "IP address or domain", example: "93.184.215.14" },
  }),
  defineServerTool({
    id: "ssl",
    name: "SSL lookup",
    description: "Certificate and expiry date",
    synonyms: "tls https x509 security",
    input: DOMAIN,
  }),
  defineServerTool({
    id: "whois",
    name: "Whois",
    description: "Who registered a domain",
    synonyms: "rdap registrar owner expiry lookup",
    input: DOMAIN,
  }),
  defineServerTool({
    id: "redirects",
    name: "Redirect checker",
    description: "Every hop a link takes",
    synonyms: "url 301 302 unshorten expand trace",
    input: WEB_ADDRESS,
  }),
  defineServerTool({
    id: "ping",
    name: "Ping",
    description: "How fast a host answers",
    synonyms: "latency uptime down speed tcp",
    input: DOMAIN,
  }),
  defineServerTool({
    id: "headers",
    name: "HTTP headers",
    description: "What a server sends with a page",
    synonyms: "response status curl lookup",
    input: WEB_ADDRESS,
  }),
  defineServerTool({
    id: "hosting",
    name: "Hosting checker",
    description: "Who hosts a website",
    synonyms: "provider server cdn",
    input: DOMAIN,
  }),
  defineServerTool({
    id: "safe-url",
    name: "Safe URL checker",
    description: "Warning signs in a link",
    synonyms: "phishing scam malware security",
    input: WEB_ADDRESS,
  }),
  defineServerTool({
    id: "meta",
    name: "Meta tags checker",
    description: "A page’s title and share tags",
    synonyms: "seo open graph og twitter preview",
    input: WEB_ADDRESS,
  }),
  defineServerTool({
    id: "cache",
    name: "Cache checker",
    description: "Copies in the Wayback Machine",
    synonyms: "search engine google archive snapshot",
    input: WEB_ADDRESS,
  }),
  defineServerTool({
    id: "thumbnail",
    name: "Video thumbnail",
    description: "Save a YouTube or Vimeo cover",
    category: "media",
    synonyms: "downloader image picture poster",
    input: { label: "Video link", example: "https://youtu.be/aqz-KE-bpKQ" },
  }),
]
