import { type ReactElement, type ReactNode, useEffect, useRef } from "react"
import { ScrollView, TextInput, View } from "react-native"
import { KeyboardEvents } from "react-native-keyboard-controller"

import { useIsInTopHost } from "./overlay"

// Room above the focused input for its label.
const LABEL_CLEARANCE = 72

/**
 * The body of a sheet. The keyboard shortens it, and iOS then leaves the focused input below the
 * visible part, so it scrolls to that input. `KeyboardAwareScrollView` assumes a fixed height.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollView = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const isInTopHost = useIsInTopHost()

  useEffect(() => {
    if (!isInTopHost) return undefined
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current!, (_, y) =>
        scrollView.current?.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
      ),
    )
    return () => subscription.remove()
  }, [isInTopHost])

  return (
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} className="gap-4 px-4 pb-5">
        {children}
      </View>
    </ScrollView>
  )
}
