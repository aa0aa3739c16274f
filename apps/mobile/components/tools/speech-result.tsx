import Play from "lucide-react-native/icons/play"
import Square from "lucide-react-native/icons/square"
import Volume2 from "lucide-react-native/icons/volume-2"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { IconTile, ListGroup, ListRow } from "@/components/ui/list"
import { useSpeechPlayback } from "@/hooks/use-speech"

type SpeechResultProps = { text: string; voice: string; rate: number }

export function SpeechResult({ text, voice, rate }: SpeechResultProps): ReactElement {
  const { isSpeaking, hasFailed, play, stop } = useSpeechPlayback(text, {
    voice: voice || undefined,
    rate,
  })
  const button = isSpeaking
    ? { label: "Stop", icon: Square, onPress: stop }
    : { label: "Play", icon: Play, onPress: play }
  const idleLabel = hasFailed ? "Couldn’t play" : "Ready to play"
  return (
    <ListGroup>
      <ListRow
        label={isSpeaking ? "Speaking…" : idleLabel}
        error={hasFailed ? "Try another voice." : undefined}
        leading={<IconTile icon={Volume2} />}
        trailing={<Button {...button} variant="raised" size="small" />}
      />
    </ListGroup>
  )
}
