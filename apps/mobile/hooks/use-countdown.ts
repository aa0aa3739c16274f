import { useEffect, useState } from "react"

/** Counts down by the clock, so it stays correct while the app is in the background. */
export function useCountdown(durationSeconds: number): {
  secondsLeft: number
  restart: () => void
} {
  const [startTime, setStartTime] = useState(Date.now)
  const [now, setNow] = useState(startTime)
  const secondsLeft = Math.max(0, durationSeconds - Math.floor(Math.max(0, now - startTime) / 1000))
  const isRunning = secondsLeft > 0

  useEffect(() => {
    if (!isRunning) return undefined
    const timer = setInterval(() => setNow(Date.now()), 1000)
    return () => clearInterval(timer)
  }, [isRunning])

  return { secondsLeft, restart: () => setStartTime(Date.now()) }
}
