import * as AlertDialog from "@rn-primitives/alert-dialog"
import { type ReactElement, useEffect } from "react"
import { Keyboard, View } from "react-native"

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
  useEffect(() => Keyboard.dismiss(), [])
  return (
    <AlertDialog.Root open onOpenChange={onCancel} style={{ position: "absolute" }}>
      <AlertDialog.Portal hostName={useOverlayHostName()}>
        <WindowOverlay isModal>
          <View className="absolute inset-0 z-[10000] items-center justify-center bg-scrim p-6">
            <AlertDialog.Content style={{ maxWidth: "100%" }}>
              <View className="w-80 max-w-full gap-2 rounded-3xl border border-border bg-background p-5">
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
          </View>
        </WindowOverlay>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  )
}
