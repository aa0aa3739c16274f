/** Builds an RFC 6068 address: a space is %20, a line break is %0D%0A, and blank fields are omitted. */
export function buildMailtoUrl(address: string, fields: Record<string, string>): string {
  const query = Object.entries(fields)
    .filter(([, value]) => value !== "")
    .map(([name, value]) => `${name}=${encodeURIComponent(value.replace(/\r\n?|\n/g, "\r\n"))}`)
    .join("&")
  const recipient = encodeURIComponent(address).replaceAll("%40", "@")
  return `mailto:${recipient}${query && `?${query}`}`
}
