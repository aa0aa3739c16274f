import CircleAlert from "lucide-react-native/icons/circle-alert"
import Info from "lucide-react-native/icons/info"
import type { ReactElement } from "react"
import { Keyboard, View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { LogoIcon } from "@/components/ui/logo-icon"
import { Text } from "@/components/ui/text"
import { useConfig } from "@/hooks/use-config"
import { type SignInProvider, useSocialSignIn } from "@/hooks/use-social-sign-in"
import { ApiError, describeError } from "@/services/api/api-error"
import type { Schemas } from "@/services/api/types"

const PROVIDERS: { name: SignInProvider; label: string; logo: number }[] = [
  { name: "apple", label: "Apple", logo: require("simple-icons/icons/apple.svg") },
  { name: "google", label: "Google", logo: require("simple-icons/icons/google.svg") },
]

type SocialSignInProps = {
  disabled: boolean
  /** Called when the server has emailed a code, because the provider cannot prove the address. */
  onEmailConfirmation: (confirmation: Schemas["EmailConfirmation"]) => void
}

/** A button for each provider that the server has configured, and the last attempt's outcome. */
export function SocialSignIn({
  disabled,
  onEmailConfirmation,
}: SocialSignInProps): ReactElement | null {
  const configuredNames = useConfig()?.sign_in_providers ?? []
  const signIn = useSocialSignIn()
  const providers = PROVIDERS.filter(({ name }) => configuredNames.includes(name))
  if (providers.length === 0) return null

  function startSignIn(provider: SignInProvider): void {
    Keyboard.dismiss()
    signIn.mutate(provider, {
      onSuccess: (result) => {
        if (result?.email_confirmation) onEmailConfirmation(result.email_confirmation)
      },
    })
  }

  return (
    <View className="gap-2.5">
      <Text variant="caption" className="py-1.5 text-center">
        or
      </Text>
      {signIn.error && (
        <Banner icon={CircleAlert} tone="destructive" message={describeFailure(signIn.error)} />
      )}
      {signIn.data === null && (
        <Banner icon={Info} tone="accent" message="Sign-in was cancelled." />
      )}
      {providers.map(({ name, label, logo }) => (
        <Button
          key={name}
          label={`Continue with ${label}`}
          leading={<LogoIcon source={logo} size={18} />}
          variant="secondary"
          isLoading={signIn.isPending && signIn.variables === name}
          disabled={disabled || (signIn.isPending && signIn.variables !== name)}
          onPress={() => startSignIn(name)}
        />
      ))}
    </View>
  )
}

function describeFailure(error: Error): string {
  if (error instanceof ApiError) return describeError(error)
  return "Sign-in didn’t finish. Try again or use email."
}
