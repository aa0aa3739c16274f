import type { ReactElement } from "react"
import { TextInput, View } from "react-native"

import { Text } from "@/components/ui/text"
import { mergeClassNames } from "@/lib/class-names"
import { CODE_LENGTH } from "@/lib/schemas/sign-in"

type CodeInputProps = { value: string; hasError: boolean; onChange: (code: string) => void }

/** One invisible input over six boxes, so that paste and one-time-code autofill work. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps): ReactElement {
  function changeText(text: string): void {
    const digits = text.replace(/\D/g, "")
    // Digits typed or pasted after a full code start a new one.
    const isAppended = digits.length > CODE_LENGTH && value.length === CODE_LENGTH
    onChange(digits.slice(isAppended ? CODE_LENGTH : 0).slice(0, CODE_LENGTH))
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={mergeClassNames(
              "h-15 flex-1 items-center justify-center rounded-lg border-[1.5px] border-border bg-surface",
              index === value.length && "border-accent bg-background",
              hasError && "border-destructive",
            )}
          >
            <Text maxFontSizeMultiplier={1.4} className="font-semibold text-2xl tabular-nums">
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="6-digit code"
        autoFocus
        caretHidden
        autoComplete="one-time-code"
        keyboardType="number-pad"
        value={value}
        onChangeText={changeText}
        // iOS does not deliver touches to a view whose opacity is below 0.01.
        className="absolute inset-0 text-transparent opacity-[0.02]"
      />
    </View>
  )
}
