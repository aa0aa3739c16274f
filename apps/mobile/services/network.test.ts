import { addNetworkStateListener } from "expo-network"

import { network } from "./network"

jest.mock("expo-network", () => ({
  getNetworkStateAsync: () => new Promise(() => {}),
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
