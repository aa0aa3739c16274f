import { type ReactElement, type ReactNode, useRef } from "react"
import { View } from "react-native"
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller"

import { ScreenScrollView } from "@/components/ui/screen"

// The part of the inputs that stays in view above a result, which includes the Run button.
const VISIBLE_INPUT_HEIGHT = 240

type ToolLayoutProps = {
  inputs: ReactNode
  output: ReactNode
  /** The view scrolls to `output` each time this changes to a value other than undefined. */
  resultKey: string | undefined
  history: ReactNode
}

export function ToolLayout({ inputs, output, resultKey, history }: ToolLayoutProps): ReactElement {
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null)
  const revealedKey = useRef<string>(undefined)

  function revealOutput(outputTop: number): void {
    if (resultKey === undefined || resultKey === revealedKey.current) return
    revealedKey.current = resultKey
    scrollView.current?.scrollTo({ y: Math.max(0, outputTop - VISIBLE_INPUT_HEIGHT) })
  }

  return (
    <ScreenScrollView ref={scrollView}>
      {inputs}
      <View key={resultKey} onLayout={({ nativeEvent }) => revealOutput(nativeEvent.layout.y)}>
        {output}
      </View>
      {history}
    </ScreenScrollView>
  )
}
