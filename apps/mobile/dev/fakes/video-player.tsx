import type { ReactElement } from "react"
import { Text } from "react-native"

import type { VideoPlayerProps } from "@/services/video-player"

/** Shows the video's URL as text. */
export function FakeVideoPlayer({ label, url }: VideoPlayerProps): ReactElement {
  return <Text aria-label={label}>{url}</Text>
}
