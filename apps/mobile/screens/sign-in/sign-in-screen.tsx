import { zodResolver } from "@hookform/resolvers/zod"
import CloudOff from "lucide-react-native/icons/cloud-off"
import Mail from "lucide-react-native/icons/mail"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { SocialSignIn } from "@/components/sign-in/social-sign-in"
import { Banner } from "@/components/ui/banner"
import { BrandMark } from "@/components/ui/brand-mark"
import { Button } from "@/components/ui/button"
import { ScreenScrollView } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { FormTextField } from "@/components/ui/text-field"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useRequestCode } from "@/hooks/use-email-sign-in"
import { useSubmitErrorHandler } from "@/hooks/use-submit-error-handler"
import { emailFormSchema } from "@/lib/schemas/sign-in"
import type { ScreenProps } from "@/navigation/routes"

// Space beyond the full form's height is split above and below it. Unlike centring, this keeps
// the form still when the providers' buttons or a banner appear.
const FULL_FORM_HEIGHT = 680

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const insets = useSafeAreaInsets()
  const availableHeight = useWindowDimensions().height - insets.top - insets.bottom
  const paddingTop = Math.max(16, (availableHeight - FULL_FORM_HEIGHT) / 2)
  const isOnline = useIsOnline()
  const form = useForm({ resolver: zodResolver(emailFormSchema), defaultValues: { email: "" } })
  const requestCode = useRequestCode()
  const showSubmitError = useSubmitErrorHandler(form)

  const submitEmail = form.handleSubmit((values) =>
    requestCode
      .mutateAsync(values)
      .then(() => navigation.navigate("SignInCode", values), showSubmitError),
  )

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <ScreenScrollView>
        <View className="gap-3 px-2" style={{ paddingTop }}>
          <BrandMark size={64} />
          <Text role="heading" variant="figure" className="mt-3">
            {"Every link,\nin your pocket."}
          </Text>
          <Text variant="muted" className="mb-4 text-[16px]">
            Short links, pages and QR codes, with the numbers to go with them.
          </Text>
          {!isOnline && <Banner icon={CloudOff} message="You’re offline. Reconnect to sign in." />}
          <FormTextField
            control={form.control}
            name="email"
            label="Email"
            icon={Mail}
            placeholder="you@example.com"
            keyboardType="email-address"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="send"
            onSubmitEditing={submitEmail}
          />
          <Button
            label="Send me a code"
            disabled={!isOnline}
            isLoading={requestCode.isPending}
            onPress={submitEmail}
          />
          <SocialSignIn
            disabled={!isOnline}
            onEmailConfirmation={({ email, confirmation_token }) =>
              navigation.navigate("SignInCode", { email, confirmationToken: confirmation_token })
            }
          />
          <Button
            label="Use the tools without signing in"
            variant="link"
            onPress={() => navigation.navigate("GuestTools")}
          />
        </View>
      </ScreenScrollView>
    </View>
  )
}
