import { type ReactElement, type ReactNode, useEffect } from "react"
import { Modal, Pressable, useWindowDimensions, View } from "react-native"
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { mergeClassNames } from "@/lib/class-names"

import { Button } from "./button"
import { SPRING } from "./motion"
import { OverlayHost } from "./overlay"
import { SheetScrollView } from "./sheet-scroll-view"
import { Text } from "./text"
import { Toaster } from "./toaster"

const DISMISS_DISTANCE = 96

type SheetProps = {
  title: string
  isOpen: boolean
  /** Called by the header's button, the backdrop, a drag down, and Android's back button. */
  onClose: () => void
  closeLabel?: string
  /** Fills the screen's height and does not scroll, for content that has its own list. */
  isFullHeight?: boolean
  children: ReactNode
}

/** A bottom sheet for a sub-task. To open a second sheet, render it inside the first. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement {
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <OverlayHost>
          <SheetPanel {...props} />
          <Toaster />
        </OverlayHost>
      </GestureHandlerRootView>
    </Modal>
  )
}

function SheetPanel({
  title,
  onClose,
  closeLabel = "Done",
  isFullHeight = false,
  children,
}: Omit<SheetProps, "isOpen">): ReactElement {
  const insets = useSafeAreaInsets()
  const offset = useSharedValue(useWindowDimensions().height / 2)
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))
  useEffect(() => offset.set(withSpring(0, SPRING)), [offset])

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withSpring(0, SPRING))
      if (translationY > DISMISS_DISTANCE) onClose()
    })

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the padding for it goes under the keyboard.
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1, justifyContent: "flex-end", paddingTop: insets.top + 24 }}
    >
      <Pressable aria-hidden className="absolute inset-0 bg-scrim" onPress={onClose} />
      <Animated.View style={[isFullHeight ? { flex: 1 } : { flexShrink: 1 }, style]}>
        <View
          onAccessibilityEscape={onClose}
          className={mergeClassNames(
            "shrink rounded-t-3xl border-t border-border bg-background",
            isFullHeight && "flex-1",
          )}
          style={{ paddingBottom: insets.bottom }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="pt-2 pr-1 pb-1 pl-4">
              <View className="h-1 w-9 self-center rounded-full bg-surface-raised" />
              <View className="flex-row items-center justify-between">
                <Text role="heading" variant="title" className="shrink">
                  {title}
                </Text>
                <Button label={closeLabel} variant="link" size="small" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View className="flex-1 gap-3 px-4">{children}</View>
          ) : (
            <SheetScrollView>{children}</SheetScrollView>
          )}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  )
}
