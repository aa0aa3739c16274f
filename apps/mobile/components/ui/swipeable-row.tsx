import Trash2 from "lucide-react-native/icons/trash-2"
import { type ReactElement, type ReactNode, useEffect, useRef } from "react"
import { Pressable } from "react-native"
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable"

import { useIsOnline } from "@/hooks/use-connectivity"
import { useToast } from "@/hooks/use-toast"

import { Icon } from "./icon"

type SwipeableRowProps = {
  /** The record's id. The row closes when the list recycles it for another record. */
  id: string
  onPress: () => void
  /** Not called while offline. */
  onDelete: () => void
  children: ReactNode
}

/** A list row that deletes by a swipe, a long press, or a screen reader's action. */
export function SwipeableRow({ id, onPress, onDelete, children }: SwipeableRowProps): ReactElement {
  const isOnline = useIsOnline()
  const { showError } = useToast()
  const swipeable = useRef<SwipeableMethods>(null)
  useEffect(() => swipeable.current?.reset(), [id])

  function requestDeletion(): void {
    swipeable.current?.close()
    if (isOnline) onDelete()
    else showError("You’re offline. Reconnect to delete.")
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={() => (
        <Pressable
          aria-hidden
          testID="swipe-delete"
          className="w-20 items-center justify-center bg-destructive active:opacity-80"
          onPress={requestDeletion}
        >
          <Icon icon={Trash2} color="background" />
        </Pressable>
      )}
    >
      <Pressable
        role="button"
        accessibilityActions={[{ name: "delete", label: "Delete" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "delete" && requestDeletion()
        }
        className="bg-background px-4 active:bg-surface"
        onPress={onPress}
        onLongPress={requestDeletion}
      >
        {children}
      </Pressable>
    </Swipeable>
  )
}
