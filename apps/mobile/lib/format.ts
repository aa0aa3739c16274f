// Locale-aware text for numbers, times and addresses.

const countFormat = new Intl.NumberFormat()

export function formatCount(count: number): string {
  return countFormat.format(count)
}

/** formatQuantity(2, "click") is "2 clicks". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`
}

export function formatDay(date: Date): string {
  return date.toLocaleDateString(undefined, { day: "numeric", month: "short" })
}

export function formatTime(date: Date): string {
  return date.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" })
}

export function formatDateTime(date: Date): string {
  const day = date.toLocaleDateString(undefined, {
    day: "numeric",
    month: "short",
    year: "numeric",
  })
  return `${day}, ${formatTime(date)}`
}

/** Drops the scheme, "www." and a trailing slash. */
export function formatUrl(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/, "").replace(/\/$/, "")
}

export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone
}
