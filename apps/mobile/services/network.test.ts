import { addNetworkStateListener, getNetworkStateAsync } from "expo-network"
import { AppState } from "react-native"

import { network } from "./network"

jest.mock("expo-network", () => ({
  getNetworkStateAsync: jest.fn(() => new Promise(() => {})),
  addNetworkStateListener: jest.fn(),
}))

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])("the state %j is reported as isConnected=%s", (state, expected) => {
  const listener = jest.fn()
  network.subscribe(listener)
  addNetworkStateListener.mock.calls.at(-1)[0](state)

  expect(listener).toHaveBeenCalledWith(expected)
})

test("the state is read again when the app returns to the foreground", async () => {
  const listener = jest.fn()
  network.subscribe(listener)
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true })
  AppState.addEventListener.mock.lastCall[1]("active")
  await Promise.resolve()

  expect(listener.mock.calls).toEqual([[true]])
})
