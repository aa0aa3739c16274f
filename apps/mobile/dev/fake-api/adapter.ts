import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from "axios"

import { ApiError } from "@/services/api/api-error"

import type { FakeResponse, Route } from "./route"
import type { FakeState } from "./state"

export function createAdapter(routes: Route[], state: FakeState): AxiosAdapter {
  return async (config) => {
    if (!state.isReachable) throw new AxiosError("Network Error", "ERR_NETWORK", config)
    if (config.timeout && state.delayMilliseconds >= config.timeout) {
      throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, "ECONNABORTED", config)
    }
    if (state.delayMilliseconds > 0) {
      await new Promise((resolve) => setTimeout(resolve, state.delayMilliseconds))
    }

    const {
      status,
      data,
      headers = {},
    } = await dispatchRequest(routes, state, config).catch(convertError)
    // The copy keeps the app from sharing objects with `state`.
    const copy = data === undefined ? "" : JSON.parse(JSON.stringify(data))
    const response = { status, statusText: "", data: copy, headers, config }
    if (config.validateStatus?.(status) ?? true) return response
    throw new AxiosError(`Request failed with status ${status}`, undefined, config, null, response)
  }
}

async function dispatchRequest(
  routes: Route[],
  state: FakeState,
  config: InternalAxiosRequestConfig,
): Promise<FakeResponse> {
  const getHeader = (name: string) => config.headers.get(name)?.toString() ?? null
  const token = getHeader("Authorization")?.replace("Bearer ", "") ?? ""

  function getUserId(): string {
    const userId = state.userIdsByToken.get(token)
    if (!userId) throw new ApiError(401, "unauthorized", "Bearer token is missing or invalid")
    return userId
  }

  for (const { method, template, handle } of routes) {
    const pattern = new RegExp(`^${template.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`)
    const match = method === config.method && pattern.exec(config.url ?? "")
    if (!match) continue
    const isJson = typeof config.data === "string" && getHeader("Content-Type")?.includes("json")
    const body = isJson ? JSON.parse(config.data) : config.data
    const query = config.params ?? {}
    return handle({ state, token, getUserId, getHeader, path: { ...match.groups }, query, body })
  }
  throw new ApiError(404, "not_found", `No route for ${config.method} ${config.url}`)
}

function convertError(error: unknown): FakeResponse {
  if (!(error instanceof ApiError)) throw error
  const { status, code, message, fieldErrors } = error
  return { status: status ?? 500, data: { code, message, field_errors: fieldErrors } }
}
