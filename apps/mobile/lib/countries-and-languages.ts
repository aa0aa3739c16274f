// English names for ISO country and language codes. Hermes has no Intl.DisplayNames.
import { countries, languages } from "countries-list"

export type NamedCode = {
  value: string
  label: string
  /** The name in its own language. */
  nativeName: string
}

type NameTable = Record<string, { name: string; native: string }>

const COUNTRY_NAMES: NameTable = countries
// Browsers send "fil" for Filipino, which has no two-letter code.
const LANGUAGE_NAMES: NameTable = { ...languages, fil: { name: "Filipino", native: "Filipino" } }

/** Takes an upper-case ISO 3166-1 code, and returns the code itself if it is unknown. */
export function getCountryName(code: string): string {
  return COUNTRY_NAMES[code]?.name ?? code
}

/** Takes a lower-case ISO 639 code, and returns the code itself if it is unknown. */
export function getLanguageName(code: string): string {
  return LANGUAGE_NAMES[code]?.name ?? code
}

export function listCountries(): NamedCode[] {
  return listByName(COUNTRY_NAMES)
}

export function listLanguages(): NamedCode[] {
  return listByName(LANGUAGE_NAMES)
}

/** Matches either name, ignoring case and accents. An exact code comes first. */
export function searchNamedCodes(items: NamedCode[], search: string): NamedCode[] {
  const term = foldText(search)
  const hasCode = (item: NamedCode) => item.value.toLowerCase() === term
  const hasName = (item: NamedCode) => foldText(`${item.label} ${item.nativeName}`).includes(term)
  return [...items.filter(hasCode), ...items.filter((item) => !hasCode(item) && hasName(item))]
}

function listByName(table: NameTable): NamedCode[] {
  const collator = new Intl.Collator("en")
  return Object.entries(table)
    .map(([value, { name, native }]) => ({ value, label: name, nativeName: native }))
    .sort((first, second) => collator.compare(first.label, second.label))
}

function foldText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
}
