// Campaign (UTM) parameters. The rest of a URL stays byte for byte, which URLSearchParams breaks.

export const UTM_FIELDS = [
  { name: "source", label: "Source", example: "newsletter" },
  { name: "medium", label: "Medium", example: "email" },
  { name: "campaign", label: "Campaign", example: "spring-sale" },
  { name: "term", label: "Term", example: "running shoes" },
  { name: "content", label: "Content", example: "header-button" },
] as const

export type UtmName = (typeof UTM_FIELDS)[number]["name"]
export type UtmParameters = Record<UtmName, string>

/** A parameter that `url` lacks is "". */
export function readUtmParameters(url: string): UtmParameters {
  const { pairs } = splitUrl(url)
  const entries = UTM_FIELDS.map(({ name }) => {
    const prefix = `utm_${name}=`
    const value = pairs.find((pair) => pair.startsWith(prefix))?.slice(prefix.length) ?? ""
    return [name, decodeQueryValue(value)]
  })
  return Object.fromEntries(entries)
}

/** Sets the given parameters on `url`. A blank one is removed, and an absent one is kept. */
export function applyUtmParameters(url: string, parameters: Partial<UtmParameters>): string {
  const { path, pairs, fragment } = splitUrl(url)
  for (const { name } of UTM_FIELDS) {
    const value = parameters[name]?.trim()
    if (value === undefined) continue
    const index = pairs.findIndex((pair) => pair.split("=")[0] === `utm_${name}`)
    const replacement = value === "" ? [] : [`utm_${name}=${encodeURIComponent(value)}`]
    pairs.splice(index === -1 ? pairs.length : index, 1, ...replacement)
  }
  return `${path}${pairs.length > 0 ? "?" : ""}${pairs.join("&")}${fragment}`
}

export function removeUtmParameters(url: string): string {
  return applyUtmParameters(url, Object.fromEntries(UTM_FIELDS.map(({ name }) => [name, ""])))
}

function splitUrl(url: string): { path: string; pairs: string[]; fragment: string } {
  const [, path = "", query, fragment = ""] = /^([^?#]*)(?:\?([^#]*))?(.*)$/s.exec(url)!
  return { path, pairs: query ? query.split("&") : [], fragment }
}

function decodeQueryValue(value: string): string {
  try {
    return decodeURIComponent(value.replaceAll("+", " "))
  } catch {
    // A malformed escape, such as "50%", is literal text.
    return value
  }
}
