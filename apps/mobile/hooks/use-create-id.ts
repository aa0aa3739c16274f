import { useCallback } from "react"
import { v4 } from "uuid"

import { useServices } from "./use-services"

/** Returns a function that creates random UUIDs. */
export function useCreateId(): () => string {
  const { getRandomBytes } = useServices()
  return useCallback(() => v4({ random: getRandomBytes(16) }), [getRandomBytes])
}
