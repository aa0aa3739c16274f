/** Returns `shortUrl` with the marker that makes the server count a visit as a QR scan. */
export function getScanUrl(shortUrl: string): string {
  return `${shortUrl}?qr=1`
}
