import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { type ReactElement, useEffect } from "react"
import { Pressable, View } from "react-native"
import Animated, { FadeInUp } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useToastStore } from "@/hooks/use-toast"

import { Icon } from "./icon"
import { useIsInTopHost, WindowOverlay } from "./overlay"
import { Text } from "./text"

const SHORT_DURATION_MILLISECONDS = 2200
const LONG_DURATION_MILLISECONDS = 6000

function dismissToast(): void {
  useToastStore.setState({ toast: null })
}

/** A sheet is a window of its own on Android, so each has a toaster, and the top one shows. */
export function Toaster(): ReactElement | null {
  const isInTopHost = useIsInTopHost()
  const toast = useToastStore((state) => state.toast)
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return undefined
    const isBrief = toast.kind === "success" && !toast.action
    const timer = setTimeout(
      dismissToast,
      isBrief ? SHORT_DURATION_MILLISECONDS : LONG_DURATION_MILLISECONDS,
    )
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast || !isInTopHost) return null
  const { kind, message, action } = toast
  return (
    <WindowOverlay isModal={false}>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-12 items-center"
        style={{ top: insets.top + 6 }}
      >
        <Animated.View key={message} entering={FadeInUp.duration(180)} style={{ maxWidth: "100%" }}>
          <View
            role="status"
            className="min-h-11 flex-row items-center gap-2 rounded-3xl bg-primary px-4 shadow-lg"
          >
            <Icon
              icon={kind === "success" ? CircleCheck : CircleAlert}
              size={18}
              color="primary-foreground"
            />
            <Text variant="label" className="min-w-0 shrink py-2.5 text-primary-foreground">
              {message}
            </Text>
            {action && (
              <Pressable
                role="button"
                className="min-h-11 justify-center pl-2 active:opacity-60"
                onPress={() => {
                  dismissToast()
                  action.onPress()
                }}
              >
                <Text className="font-bold text-primary-foreground underline">{action.label}</Text>
              </Pressable>
            )}
          </View>
        </Animated.View>
      </View>
    </WindowOverlay>
  )
}
