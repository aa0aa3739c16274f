import * as AlertDialog from "@rn-primitives/alert-dialog"
import { type ReactElement, useEffect } from "react"
import { Keyboard, ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Button } from "./button"
import { useOverlayHostName, WindowOverlay } from "./overlay"
import { Text } from "./text"

type ConfirmDialogProps = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isPending?: boolean
  onConfirm: () => void
  onCancel: () => void
}

/** Asks before a destructive action. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isPending,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const insets = useSafeAreaInsets()
  useEffect(() => Keyboard.dismiss(), [])
  return (
    <AlertDialog.Root open onOpenChange={onCancel} style={{ position: "absolute" }}>
      <AlertDialog.Portal hostName={useOverlayHostName()}>
        <WindowOverlay isModal>
          <ScrollView
            alwaysBounceVertical={false}
            className="absolute inset-0 z-[10000] bg-scrim"
            contentContainerClassName="grow items-center justify-center px-6"
            contentContainerStyle={{
              paddingTop: insets.top + 24,
              paddingBottom: insets.bottom + 24,
            }}
            keyboardShouldPersistTaps="handled"
          >
            <AlertDialog.Content style={{ width: "100%", maxWidth: 320 }}>
              <View className="gap-2 rounded-3xl border border-border bg-background p-5">
                <AlertDialog.Title asChild>
                  <Text variant="headline">{title}</Text>
                </AlertDialog.Title>
                <AlertDialog.Description asChild>
                  <Text variant="muted">{message}</Text>
                </AlertDialog.Description>
                <Button
                  label={confirmLabel}
                  variant="destructive"
                  className="mt-3"
                  isLoading={isPending}
                  onPress={onConfirm}
                />
                <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
              </View>
            </AlertDialog.Content>
          </ScrollView>
        </WindowOverlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  )
}
