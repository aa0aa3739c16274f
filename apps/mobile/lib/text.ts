export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length
}

/** Cuts `text` to `maxLength` UTF-16 code units, keeping surrogate pairs whole. */
export function sliceText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, "")
}

/** Like `sliceText`, but adds an ellipsis to text that it cuts. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${sliceText(text, maxLength)}…`
}
