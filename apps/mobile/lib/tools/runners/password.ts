import { InputError } from "../input-error"
import { createTextResult, type ToolResult } from "../result"
import type { ToolContext } from "../tool"
import { createRandomSource } from "./random"

const CHARACTER_SETS = {
  hasLowercase: "abcdefghijklmnopqrstuvwxyz",
  hasUppercase: "ABCDEFGHIJKLMNOPQRSTUVWXYZ",
  hasDigits: "0123456789",
  hasSymbols: "!#$%&()*+-.:;=?@[]^_{}~",
}
const AMBIGUOUS_PATTERN = /[O0oIl1]/g

type SetName = keyof typeof CHARACTER_SETS
type Values = Record<SetName, boolean> & { length: number; avoidsAmbiguous: boolean }

/** The password has at least one character of each chosen set. `length` must be >= 4. */
export function generatePassword(values: Values, { getRandomBytes }: ToolContext): ToolResult {
  const sets = Object.entries(CHARACTER_SETS)
    .filter(([name]) => values[name as SetName])
    .map(([, set]) => (values.avoidsAmbiguous ? set.replace(AMBIGUOUS_PATTERN, "") : set))
  if (sets.length === 0)
    throw new InputError("hasSymbols", "Turn on at least one kind of character")

  const alphabet = sets.join("")
  const { getIndex } = createRandomSource(getRandomBytes)
  let characters: string[]
  // Drawing again, instead of inserting the missing kinds, keeps every valid password equally likely.
  do {
    characters = Array.from({ length: values.length }, () => alphabet[getIndex(alphabet.length)]!)
  } while (!sets.every((set) => characters.some((character) => set.includes(character))))

  const bitCount = Math.floor(values.length * Math.log2(alphabet.length))
  return createTextResult("code", characters.join(""), `About ${bitCount} bits of randomness.`)
}
