import type { ReactElement } from "react"
import { useWatch } from "react-hook-form"
import { View } from "react-native"
import { useDebounce } from "use-debounce"

import { FormTextField, URL_INPUT_PROPS } from "@/components/ui/text-field"
import { useServices } from "@/hooks/use-services"
import { getEmbedProvider } from "@/lib/pages/embeds"
import { addMissingScheme } from "@/lib/schemas/fields"

import type { BlockFieldsProps } from "./props"

const PLAYER_DELAY_MILLISECONDS = 500

export function VideoEmbedFields({ control, name, isNew }: BlockFieldsProps): ReactElement {
  const { VideoPlayer } = useServices()
  const [address] = useDebounce(
    useWatch({ control, name: `${name}.url` }),
    PLAYER_DELAY_MILLISECONDS,
  )
  const provider = getEmbedProvider(address)
  return (
    <>
      <FormTextField
        {...URL_INPUT_PROPS}
        control={control}
        name={`${name}.url`}
        label="Web address"
        placeholder="youtube.com/watch?v=…"
        hint={
          provider
            ? `${provider}. Plays on your page when a visitor taps it.`
            : "From YouTube, Vimeo, Spotify or SoundCloud, or of an MP4, MOV or WebM file."
        }
        autoFocus={isNew}
      />
      {provider === "Video file" && (
        <View className="aspect-video overflow-hidden rounded-2xl bg-surface">
          <VideoPlayer label="Video" url={addMissingScheme(address.trim())} />
        </View>
      )}
      <FormTextField
        control={control}
        name={`${name}.title`}
        label="Title"
        placeholder="Optional"
        returnKeyType="done"
      />
    </>
  )
}
