import {
  getCountryName,
  getLanguageName,
  listCountries,
  searchNamedCodes,
} from "./countries-and-languages"

test.each([
  ["DE", "Germany"],
  ["T1", "T1"],
])("the country %s is named %s", (code, expected) => {
  expect(getCountryName(code)).toBe(expected)
})

test.each([
  ["de", "German"],
  ["fil", "Filipino"],
  ["zzz", "zzz"],
])("the language %s is named %s", (code, expected) => {
  expect(getLanguageName(code)).toBe(expected)
})

test.each([
  ["germ", "DE"],
  ["osterreich", "AT"],
  ["us", "US"],
])("searching for %s finds %s first", (search, expected) => {
  expect(searchNamedCodes(listCountries(), search)[0]?.value).toBe(expected)
})
