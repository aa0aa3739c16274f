import type { AxiosInstance, AxiosRequestConfig } from "axios"

import { type ApiError, convertToApiError } from "./api-error"
import type { Method, PathFor, RequestBody, RequestParameters, ResponseBody } from "./operations"

export const REQUEST_TIMEOUT_MILLISECONDS = 15_000
/** For a request whose work grows with the size of a file or of the account. */
export const BULK_REQUEST_TIMEOUT_MILLISECONDS = 120_000

type TransportOptions = Pick<AxiosRequestConfig, "signal" | "timeout" | "onUploadProgress">

export type ApiClient = {
  [M in Method]: <P extends PathFor<M>>(
    path: P,
    options: RequestParameters<M, P> & TransportOptions & { body?: RequestBody<M, P> },
  ) => Promise<ResponseBody<M, P>>
}

type ClientHooks = {
  getToken: () => string | null
  /** Receives the token that the failed request carried. */
  onError?: (error: ApiError, token: string | null) => void
}

type UntypedOptions = TransportOptions & {
  path?: Record<string, string>
  query?: object
  body?: unknown
}

export function createApiClient(httpClient: AxiosInstance, hooks: ClientHooks): ApiClient {
  function createRequestFunction(method: Method) {
    return async (template: string, { path, query, body, ...transport }: UntypedOptions) => {
      const token = hooks.getToken()
      try {
        const response = await httpClient.request({
          method,
          url: template.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(path?.[name] ?? "")),
          params: query,
          data: body,
          timeout: REQUEST_TIMEOUT_MILLISECONDS,
          headers: {
            Authorization: token && `Bearer ${token}`,
            // React Native on Android rejects a FormData body under axios's default content type.
            ...(body instanceof FormData && { "Content-Type": "multipart/form-data" }),
          },
          ...transport,
        })
        return response.data
      } catch (error) {
        const apiError = convertToApiError(error)
        if (apiError) hooks.onError?.(apiError, token)
        throw apiError ?? error
      }
    }
  }

  return {
    get: createRequestFunction("get"),
    post: createRequestFunction("post"),
    patch: createRequestFunction("patch"),
    delete: createRequestFunction("delete"),
  } as ApiClient
}
