import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import { type ReactElement, useState } from "react"
import { type Control, type FieldValues, useFormState } from "react-hook-form"

import { ConfirmDialog } from "./confirm-dialog"

type DiscardGuardProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  onDiscard?: () => void
}

/** Asks before a form with changes is closed. Navigation during the submit handler passes. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
  onDiscard,
}: DiscardGuardProps<Values, Output>): ReactElement | null {
  const navigation = useNavigation()
  const { isDirty, isSubmitting } = useFormState({ control })
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action))

  if (!blockedAction) return null
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null)
        onDiscard?.()
        navigation.dispatch(blockedAction)
      }}
    />
  )
}
