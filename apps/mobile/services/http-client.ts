import axios, { type AxiosInstance } from "axios"
import Constants from "expo-constants"

export function createHttpClient(): AxiosInstance {
  return axios.create({ baseURL: getApiUrl() })
}

/** A release names its API. In development, the API runs on the machine that serves the bundle. */
function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL
  const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "")
  if (!bundlerHost) throw new Error("EXPO_PUBLIC_API_URL must be set for a release build")
  return `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT ?? "8000"}`
}
