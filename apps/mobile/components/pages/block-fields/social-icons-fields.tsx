import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useFieldArray } from "react-hook-form"
import { Pressable, View } from "react-native"

import { IconButton } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { FieldLabel, FormTextField, URL_INPUT_PROPS } from "@/components/ui/text-field"
import { formatQuantity } from "@/lib/format"
import { MAX_PROFILE_COUNT } from "@/lib/pages/block-schema"
import {
  SOCIAL_NETWORK_IDS,
  SOCIAL_NETWORKS,
  type SocialNetwork,
} from "@/lib/pages/social-networks"

import { SocialIcon } from "../social-icon"
import type { BlockFieldsProps } from "./props"

export function SocialIconsFields({ control, name, tapTargets }: BlockFieldsProps): ReactElement {
  const profilesName = `${name}.profiles` as const
  const { fields, append, remove } = useFieldArray({ control, name: profilesName })
  const unusedNetworks = SOCIAL_NETWORK_IDS.filter((network) =>
    fields.every((profile) => profile.network !== network),
  )

  return (
    <>
      {fields.map(({ id, network }, index) => {
        const target = tapTargets.find((candidate) => candidate.network === network)
        return (
          <FormTextField
            key={id}
            {...URL_INPUT_PROPS}
            control={control}
            name={`${profilesName}.${index}.url`}
            label={SOCIAL_NETWORKS[network].name}
            placeholder={getPlaceholder(network)}
            hint={target && formatQuantity(target.tapCount, "tap")}
            // The email keyboard has both "@" and ".", and a whole address is usually pasted.
            keyboardType={network === "website" ? "url" : "email-address"}
            trailing={
              <IconButton
                label={`Remove ${SOCIAL_NETWORKS[network].name}`}
                icon={X}
                size={18}
                color="muted-foreground"
                onPress={() => remove(index)}
              />
            }
          />
        )
      })}
      {fields.length < MAX_PROFILE_COUNT ? (
        <NetworkPicker
          networks={unusedNetworks}
          onPick={(network) =>
            append({ network, url: "" }, { focusName: `${profilesName}.${fields.length}.url` })
          }
        />
      ) : (
        <Text variant="caption">One row holds up to {MAX_PROFILE_COUNT} profiles.</Text>
      )}
    </>
  )
}

function getPlaceholder(network: SocialNetwork): string {
  if (network === "email") return "name@example.org"
  return SOCIAL_NETWORKS[network].profilePrefix ? "@username or web address" : "Web address"
}

function NetworkPicker({
  networks,
  onPick,
}: {
  networks: SocialNetwork[]
  onPick: (network: SocialNetwork) => void
}): ReactElement {
  return (
    <View className="gap-1.5">
      <FieldLabel>Add a profile</FieldLabel>
      <View className="-m-1 flex-row flex-wrap">
        {networks.map((network) => (
          <View key={network} className="w-[16.66%] p-1">
            <Pressable
              role="button"
              aria-label={`Add ${SOCIAL_NETWORKS[network].name}`}
              hitSlop={4}
              className="h-12 items-center justify-center rounded-lg bg-surface active:bg-surface-raised"
              onPress={() => onPick(network)}
            >
              <SocialIcon network={network} />
            </Pressable>
          </View>
        ))}
      </View>
    </View>
  )
}
