export type VideoPlayerProps = object

export function VideoPlayer(): null {
  return null
}
