export function BrowserVideoPlayer(): null {
  return null
}
