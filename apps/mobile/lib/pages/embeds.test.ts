import { getEmbedProvider } from "./embeds"

test.each([
  ["https://www.youtube.com/watch?v=abcdefghijk", "YouTube"],
  [" youtu.be/abcdefghijk", "YouTube"],
  ["https://player.vimeo.com/video/1?h=abc", "Vimeo"],
  ["https://open.spotify.com/album/1", "Spotify"],
  ["soundcloud.com/lanterns/low-tide", "SoundCloud"],
  ["https://example.org/live.MP4?token=1", "Video file"],
  ["http://example.org/live.mp4", null],
  ["https://example.org/?file=live.mp4", null],
  ["https://youtube.com.example.org/watch", null],
  ["", null],
])("the provider of %j is %s", (address, expected) => {
  expect(getEmbedProvider(address)).toBe(expected)
})
