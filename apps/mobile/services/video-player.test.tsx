import { render, screen } from "@testing-library/react-native"

import { VideoPlayer } from "./video-player"

jest.mock("expo-video", () => ({
  useVideoPlayer: (source: string) => ({ source }),
  VideoView: require("react-native").View,
}))

test("the view plays the given URL", () => {
  render(<VideoPlayer label="Video" url="https://example.org/live.mp4" />)

  expect(screen.getByLabelText("Video")).toHaveProp("player", {
    source: "https://example.org/live.mp4",
  })
})
