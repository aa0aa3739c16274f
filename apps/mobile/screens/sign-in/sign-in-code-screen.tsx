import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { CodeInput } from "@/components/sign-in/code-input"
import { Button } from "@/components/ui/button"
import { Screen, ScreenScrollView } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { FieldError } from "@/components/ui/text-field"
import { useCountdown } from "@/hooks/use-countdown"
import { useRequestCode, useVerifyCode } from "@/hooks/use-email-sign-in"
import { useToast } from "@/hooks/use-toast"
import { CODE_LENGTH } from "@/lib/schemas/sign-in"
import type { ScreenProps } from "@/navigation/routes"
import { describeError } from "@/services/api/api-error"

const RESEND_DELAY_SECONDS = 30

export function SignInCodeScreen({ route }: ScreenProps<"SignInCode">): ReactElement {
  const { email, confirmationToken } = route.params
  const [code, setCode] = useState("")
  const { secondsLeft, restart } = useCountdown(RESEND_DELAY_SECONDS)
  const { showSuccess, showError } = useToast()
  const requestCode = useRequestCode()
  const verifyCode = useVerifyCode()

  function submitCode(value: string): void {
    verifyCode.mutate({ email, code: value, confirmation_token: confirmationToken })
  }

  function changeCode(value: string): void {
    if (value === code) return
    setCode(value)
    if (value.length === CODE_LENGTH) submitCode(value)
    else verifyCode.reset()
  }

  function resendCode(): void {
    requestCode.mutateAsync({ email }).then(() => {
      changeCode("")
      restart()
      showSuccess("New code sent")
    }, showError)
  }

  return (
    <Screen title="" leading="back">
      <ScreenScrollView>
        <View className="gap-3 px-2 pt-4">
          <Text role="heading" className="font-bold text-2xl">
            {confirmationToken ? "Confirm your email" : "Check your email"}
          </Text>
          <Text variant="muted" className="mb-3">
            We sent a code to <Text variant="label">{email}</Text>. It works for 10 minutes.
            {confirmationToken ? " You only need to do this once." : null}
          </Text>
          <CodeInput value={code} hasError={verifyCode.isError} onChange={changeCode} />
          <FieldError message={verifyCode.error ? describeError(verifyCode.error) : undefined} />
          <Button
            label="Sign in"
            className="mt-2"
            disabled={code.length < CODE_LENGTH}
            isLoading={verifyCode.isPending}
            onPress={() => submitCode(code)}
          />
          {secondsLeft > 0 ? (
            <Text variant="muted" className="py-4 text-center tabular-nums">
              Send a new code in {secondsLeft} s
            </Text>
          ) : (
            <Button
              label="Send a new code"
              variant="link"
              isLoading={requestCode.isPending}
              onPress={resendCode}
            />
          )}
        </View>
      </ScreenScrollView>
    </Screen>
  )
}
