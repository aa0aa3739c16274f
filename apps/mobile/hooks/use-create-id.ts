import { v4 } from "uuid"

import { useServices } from "./use-services"

/** Returns a function that creates random UUIDs. */
export function useCreateId(): () => string {
  const { getRandomBytes } = useServices()
  return () => v4({ random: getRandomBytes(16) })
}
