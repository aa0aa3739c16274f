import { zodResolver } from "@hookform/resolvers/zod"
import Mail from "lucide-react-native/icons/mail"
import type { ReactElement } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { BrandMark } from "@/components/ui/brand-mark"
import { Button } from "@/components/ui/button"
import { ScreenScrollView } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { FormTextField } from "@/components/ui/text-field"
import { useRequestCode } from "@/hooks/use-email-sign-in"
import { useSubmitErrorHandler } from "@/hooks/use-submit-error-handler"
import { emailFormSchema } from "@/lib/schemas/sign-in"
import type { ScreenProps } from "@/navigation/routes"

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const insets = useSafeAreaInsets()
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
        <View className="grow justify-center gap-3 px-2 pt-8">
          <BrandMark size={64} />
          <Text role="heading" variant="figure" className="mt-3">
            {"Every link,\nin your pocket."}
          </Text>
          <Text variant="muted" className="mb-4 text-[16px]">
            Short links, pages and QR codes, with the numbers to go with them.
          </Text>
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
          <Button label="Send me a code" isLoading={requestCode.isPending} onPress={submitEmail} />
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
