import { throttleTask } from "./task-throttle"

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

function createTask(durationMilliseconds: number) {
  return jest.fn(() => new Promise((resolve) => setTimeout(resolve, durationMilliseconds)))
}

test("a single request runs once, at once", async () => {
  const task = createTask(0)
  throttleTask(task, 1000).request()
  expect(task).toHaveBeenCalledTimes(1)

  await jest.runAllTimersAsync()
  expect(task).toHaveBeenCalledTimes(1)
})

test("requests during a slow run share one run after the pause", async () => {
  const task = createTask(5000)
  const { request } = throttleTask(task, 1000)
  for (let index = 0; index < 10; index++) request()
  await jest.advanceTimersByTimeAsync(5999)
  expect(task).toHaveBeenCalledTimes(1)

  await jest.runAllTimersAsync()
  expect(task).toHaveBeenCalledTimes(2)
})

test("cancelling drops a waiting request", async () => {
  const task = createTask(100)
  const { request, cancel } = throttleTask(task, 1000)
  request()
  request()
  cancel()
  await jest.runAllTimersAsync()

  expect(task).toHaveBeenCalledTimes(1)
})
