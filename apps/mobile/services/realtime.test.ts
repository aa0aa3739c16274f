import { EventEmitter } from "node:events"

import { io } from "socket.io-client"

import { realtime } from "./realtime"

jest.mock("socket.io-client", () => ({ io: jest.fn() }))
jest.useFakeTimers()

function connectSocket(getToken = () => "token") {
  const socket = Object.assign(new EventEmitter(), {
    active: true,
    connect: jest.fn(),
    disconnect: jest.fn(),
  })
  io.mockReturnValue(socket)
  const listener = { onVisitCounts: jest.fn(), onRefetch: jest.fn() }
  const disconnect = realtime.connect("https://live.example", getToken, listener)
  return { socket, listener, disconnect }
}

test("each connection attempt sends the current token", () => {
  let token = "first"
  connectSocket(() => token)
  token = "renewed"
  const sendAuth = jest.fn()
  io.mock.lastCall[1].auth(sendAuth)

  expect(sendAuth).toHaveBeenCalledWith({ token: "renewed" })
})

test("visit counts reach the listener", () => {
  const { socket, listener } = connectSocket()
  socket.emit("visit_counts", { "link-id": 3 })

  expect(listener.onVisitCounts).toHaveBeenCalledWith({ "link-id": 3 })
})

test.each([
  [["connect"], 1],
  [["refetch"], 1],
  [["disconnect", "io server disconnect"], 1],
  [["disconnect", "transport close"], 0],
])("the event %j requests %i refetches", (event, expectedCount) => {
  const { socket, listener } = connectSocket()
  socket.emit(...event)

  expect(listener.onRefetch).toHaveBeenCalledTimes(expectedCount)
})

test("a socket that the server refused connects again", () => {
  const { socket } = connectSocket()
  socket.active = false
  jest.advanceTimersByTime(10_000)

  expect(socket.connect).toHaveBeenCalledTimes(1)
})

test("a disconnected socket stays closed", () => {
  const { socket, disconnect } = connectSocket()
  disconnect()
  socket.active = false
  jest.advanceTimersByTime(60_000)

  expect(socket.disconnect).toHaveBeenCalled()
  expect(socket.connect).not.toHaveBeenCalled()
})
