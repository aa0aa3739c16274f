import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs"
import { DrawerActions, useNavigation } from "@react-navigation/native"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Menu from "lucide-react-native/icons/menu"
import X from "lucide-react-native/icons/x"
import { type ReactElement, type ReactNode, type Ref, use } from "react"
import { Keyboard, View } from "react-native"
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { useIsOnline } from "@/hooks/use-connectivity"

import { Banner } from "./banner"
import { IconButton } from "./button"
import { PullToRefresh } from "./pull-to-refresh"
import { Text } from "./text"

// Room under the focused field for its error and for a `ScreenFooter` above the keyboard.
const KEYBOARD_CLEARANCE = 120

const LEADING_BUTTONS = {
  menu: { label: "Open menu", icon: Menu },
  back: { label: "Back", icon: ChevronLeft },
  close: { label: "Close", icon: X },
}

type ScreenProps = {
  title: string
  leading: keyof typeof LEADING_BUTTONS
  /** One or two icon buttons. */
  actions?: ReactNode
  children: ReactNode
}

export function Screen({ title, leading, actions, children }: ScreenProps): ReactElement {
  const navigation = useNavigation()
  const insets = useSafeAreaInsets()
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center px-1.5">
        <View className="min-w-11 flex-1">
          <IconButton
            {...LEADING_BUTTONS[leading]}
            onPress={() => {
              Keyboard.dismiss()
              if (leading === "menu") navigation.dispatch(DrawerActions.openDrawer())
              else navigation.goBack()
            }}
          />
        </View>
        {title ? (
          <Text role="heading" variant="title" numberOfLines={1} className="max-w-[56%]">
            {title}
          </Text>
        ) : null}
        <View className="min-w-11 flex-1 flex-row justify-end">{actions}</View>
      </View>
      {children}
    </View>
  )
}

type ScreenScrollViewProps = {
  ref?: Ref<KeyboardAwareScrollViewRef>
  onRefresh?: () => Promise<unknown>
  children: ReactNode
}

/** The scrolling body of a screen: 16 pt gutters and gaps, clear of the keyboard and home bar. */
export function ScreenScrollView({
  ref,
  onRefresh,
  children,
}: ScreenScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets()
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View
        className="grow gap-4 px-4"
        style={{ paddingBottom: 16 + (hasTabBar ? 0 : insets.bottom) }}
      >
        {children}
      </View>
    </KeyboardAwareScrollView>
  )
}

/** An editor's row of buttons, which rises with the keyboard and explains an offline save. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets()
  const isOnline = useIsOnline()
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View className="gap-2 bg-background px-4 pt-2" style={{ paddingBottom: insets.bottom + 12 }}>
        {!isOnline && <Banner icon={CloudOff} message="You’re offline. Reconnect to save." />}
        <View className="flex-row gap-2">{children}</View>
      </View>
    </KeyboardStickyView>
  )
}
