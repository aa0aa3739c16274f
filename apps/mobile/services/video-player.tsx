import { useVideoPlayer, VideoView } from "expo-video"
import type { ReactElement } from "react"

export type VideoPlayerProps = { label: string; url: string }

/** Plays a video file with the system's controls, and fills its parent. It starts paused. */
export function VideoPlayer({ label, url }: VideoPlayerProps): ReactElement {
  return (
    <VideoView
      accessibilityLabel={label}
      player={useVideoPlayer(url)}
      // Android's default surface ignores the parent's rounded corners and transforms.
      surfaceType="textureView"
      style={{ flex: 1 }}
    />
  )
}
