import type { ReactElement } from "react"

import type { VideoPlayerProps } from "@/services/video-player"

export function BrowserVideoPlayer({ label, url }: VideoPlayerProps): ReactElement {
  return <video aria-label={label} src={url} controls style={{ width: "100%", height: "100%" }} />
}
