import { render, screen } from "@testing-library/react-native"
import axios from "axios"
import { AppRegistry } from "react-native"

import { createFakeApi } from "@/dev/fakeApi"

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
)
// These native modules ship no Jest mock.
jest.mock("expo-media-library", () => ({}))
jest.mock("expo-video", () => ({}))
jest.mock("@react-native-community/datetimepicker", () => ({}))
jest.mock("react-native-webview", () => ({}))
jest.mock("expo-network", () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove: () => {} }),
}))

test("the production entry starts on the sign-in screen", async () => {
  process.env.EXPO_PUBLIC_API_URL = "https://way.example"
  axios.defaults.adapter = createFakeApi().httpClient.defaults.adapter
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent")

  require("./index")
  const Root = registerComponent.mock.calls.at(-1)[1]()
  render(<Root />)

  expect(await screen.findByText("Send me a code")).toBeOnTheScreen()
})
