/** Returns the first web address in `text`, without the punctuation of the sentence around it. */
export function findWebUrl(text: string): string | null {
  const url = /https?:\/\/[^\s<>"“”]+/i.exec(text)?.[0]
  if (!url) return null
  // A closing bracket belongs to an address that also has an opening one.
  const punctuation = url.includes("(") ? ".,;:!?" : ".,;:!?)"
  let endIndex = url.length
  while (punctuation.includes(url.charAt(endIndex - 1))) endIndex -= 1
  return url.slice(0, endIndex)
}
