import { createContext, use } from "react"

import type { ApiClient } from "@/services/api/client"
import type { Services } from "@/services/services"

type AppContextValue = { services: Services; api: ApiClient }

const AppContext = createContext<AppContextValue | null>(null)

export const AppContextProvider = AppContext.Provider

function useAppContext(): AppContextValue {
  const value = use(AppContext)
  if (!value) throw new Error("useServices and useApi must be called inside <App>")
  return value
}

export function useServices(): Services {
  return useAppContext().services
}

export function useApi(): ApiClient {
  return useAppContext().api
}
