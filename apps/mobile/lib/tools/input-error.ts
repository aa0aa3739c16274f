/** Input that a tool cannot process. The form shows `userMessage` under the field `fieldName`. */
export class InputError extends Error {
  readonly fieldName: string
  readonly userMessage: string

  constructor(fieldName: string, userMessage: string) {
    super(`Invalid value for field "${fieldName}": ${userMessage}`)
    this.name = "InputError"
    this.fieldName = fieldName
    this.userMessage = userMessage
  }
}

/** `line` and `column` start at 1. */
export function formatPosition(line: number, column: number): string {
  return `line ${line}, column ${column}`
}

export function describeOffset(text: string, offset: number): string {
  const lines = text.slice(0, offset).split("\n")
  return formatPosition(lines.length, lines.at(-1)!.length + 1)
}

/** Throws for the first match of `invalidPattern`, naming the character and its position. */
export function rejectCharacters(
  fieldName: string,
  text: string,
  invalidPattern: RegExp,
  alphabetName: string,
): void {
  const offset = text.search(invalidPattern)
  if (offset === -1) return
  const character = String.fromCodePoint(text.codePointAt(offset)!)
  const position = describeOffset(text, offset)
  throw new InputError(fieldName, `“${character}” at ${position} isn’t ${alphabetName}`)
}
