import Eye from "lucide-react-native/icons/eye"
import EyeOff from "lucide-react-native/icons/eye-off"
import Lock from "lucide-react-native/icons/lock"
import LockOpen from "lucide-react-native/icons/lock-open"
import { type ReactElement, useImperativeHandle, useState } from "react"
import { type Control, type FieldValues, type Path, useController } from "react-hook-form"

import { Button, IconButton } from "@/components/ui/button"
import { ListRow } from "@/components/ui/list"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { TextField } from "@/components/ui/text-field"

type PasswordRowProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>
  /** A field that `passwordChangeSchema` validates, and whose default value is "". */
  name: Path<Values>
  hasSavedPassword: boolean
}

/** A `ListGroup` row whose sheet sets, keeps, replaces or removes a link's or page's password. */
export function PasswordRow<Values extends FieldValues, Output>({
  control,
  name,
  hasSavedPassword,
}: PasswordRowProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  const [isOpen, setIsOpen] = useState(false)
  const [isRevealed, setIsRevealed] = useState(false)
  const value: string | null = field.value
  const isSavedPasswordKept = hasSavedPassword && value === ""
  const isProtected = isSavedPasswordKept || Boolean(value)
  // The form focuses the first invalid field when it is submitted.
  useImperativeHandle(field.ref, () => ({ focus: () => setIsOpen(true) }))

  function closeSheet(): void {
    setIsOpen(false)
    setIsRevealed(false)
    field.onBlur()
  }

  return (
    <>
      <ListRow
        icon={Lock}
        label="Password"
        value={hasSavedPassword && value ? "Changed" : isProtected ? "On" : "Off"}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Password" isOpen={isOpen} onClose={closeSheet}>
        <Text variant="muted">Visitors enter it once, and then have access for 24 hours.</Text>
        <TextField
          label={hasSavedPassword ? "New password" : "Password"}
          placeholder={isSavedPasswordKept ? "Leave empty to keep it" : "At least 4 characters"}
          hint={hasSavedPassword ? "After a change, everyone has to enter it again." : undefined}
          error={fieldState.error?.message}
          value={value ?? ""}
          onChangeText={field.onChange}
          onSubmitEditing={closeSheet}
          secureTextEntry={!isRevealed}
          autoFocus={!isProtected}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          trailing={
            <IconButton
              label={isRevealed ? "Hide password" : "Show password"}
              icon={isRevealed ? EyeOff : Eye}
              size={20}
              color="muted-foreground"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          }
        />
        {isProtected && (
          <Button
            label="Remove password"
            icon={LockOpen}
            variant="secondary"
            onPress={() => {
              field.onChange(hasSavedPassword ? null : "")
              closeSheet()
            }}
          />
        )}
        {value === null && (
          <Button
            label="Keep the current password"
            icon={Lock}
            variant="secondary"
            onPress={() => {
              field.onChange("")
              closeSheet()
            }}
          />
        )}
      </Sheet>
    </>
  )
}
