import { createTextResult, type ToolResult } from "../result"

// Combining marks belong to a word: Devanagari vowels and decomposed accents are marks.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu
const SENTENCE_START_PATTERN = /(^|[.!?]\s|\n)([^\p{L}\p{N}.!?\n]*)(\p{L})/gu

const CONVERTERS = {
  upper: (text) => text.toUpperCase(),
  lower: (text) => text.toLowerCase(),
  title: (text) => text.replace(WORD_PATTERN, capitalizeWord),
  sentence: (text) =>
    text
      .toLowerCase()
      .replace(SENTENCE_START_PATTERN, (_, end, gap, letter) => end + gap + letter.toUpperCase()),
  camel: (text) =>
    joinWords(text, "", (word, index) => (index === 0 ? word.toLowerCase() : capitalizeWord(word))),
  pascal: (text) => joinWords(text, "", capitalizeWord),
  snake: (text) => joinWords(text, "_", (word) => word.toLowerCase()),
  kebab: (text) => joinWords(text, "-", (word) => word.toLowerCase()),
  constant: (text) => joinWords(text, "_", (word) => word.toUpperCase()),
} satisfies Record<string, (text: string) => string>

export function convertCase(values: {
  text: string
  textCase: keyof typeof CONVERTERS
}): ToolResult {
  return createTextResult("text", CONVERTERS[values.textCase](values.text))
}

function capitalizeWord(word: string): string {
  const initial = String.fromCodePoint(word.codePointAt(0)!)
  // The whole word is lowered first, because a final sigma depends on the letter before it.
  return initial.toUpperCase() + word.toLowerCase().slice(initial.toLowerCase().length)
}

/** Makes one identifier of each line, splitting at punctuation and at changes of case. */
function joinWords(
  text: string,
  separator: string,
  convertWord: (word: string, index: number) => string,
): string {
  return text
    .replace(/['’]/g, "")
    .replace(/([\p{Ll}\p{N}]\p{M}*)(\p{Lu})/gu, "$1 $2")
    .replace(/(\p{Lu})(\p{Lu}\p{Ll})/gu, "$1 $2")
    .split("\n")
    .map((line) => (line.match(WORD_PATTERN) ?? []).map(convertWord).join(separator))
    .join("\n")
}
