export type ThrottledTask = { request: () => void; cancel: () => void }

/**
 * Runs `task` on request, one run at a time and with `pauseMilliseconds` after each. The requests
 * made during a run or pause share the next run, so a slow task is never restarted or piled up.
 */
export function throttleTask(
  task: () => Promise<unknown>,
  pauseMilliseconds: number,
): ThrottledTask {
  let isBusy = false
  let isRequested = false
  let isCancelled = false
  let timer: ReturnType<typeof setTimeout> | undefined

  function request(): void {
    isRequested = isBusy
    if (isBusy || isCancelled) return
    isBusy = true
    void task().finally(() => {
      if (!isCancelled) timer = setTimeout(endPause, pauseMilliseconds)
    })
  }

  function endPause(): void {
    isBusy = false
    if (isRequested) request()
  }

  function cancel(): void {
    isCancelled = true
    clearTimeout(timer)
  }

  return { request, cancel }
}
