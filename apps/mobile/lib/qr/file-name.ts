/** Turns a code's name into a file name without an extension: "Guest Wi-Fi" is "guest-wi-fi". */
export function getFileName(name: string): string {
  const words = name
    .normalize("NFKD")
    .replace(/[\u0300-\u036F]/g, "")
    .toLowerCase()
    .match(/[a-z0-9]+/g)
  return words?.join("-") ?? "qr-code"
}
