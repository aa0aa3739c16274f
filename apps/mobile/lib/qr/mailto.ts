/** Builds an RFC 6068 address. A space is %20, a line break is %0D%0A; empty fields are omitted. */
export function buildMailtoUrl(address: string, fields: Record<string, string>): string {
  const query = Object.entries(fields)
    .filter(([, value]) => value !== "")
    .map(([name, value]) => `${name}=${percentEncode(value.replace(/\r\n?|\n/g, "\r\n"))}`)
    .join("&")
  return `mailto:${percentEncode(address).replaceAll("%40", "@")}${query && `?${query}`}`
}

/** Replaces unpaired surrogates first, because encodeURIComponent throws on them. */
function percentEncode(text: string): string {
  return encodeURIComponent(text.replace(/[\uD800-\uDFFF]/gu, "\uFFFD"))
}
