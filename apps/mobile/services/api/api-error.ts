import { isAxiosError } from "axios"

import type { Schemas } from "./types"

type FieldErrors = Schemas["ErrorResponse"]["field_errors"]

/** A failed request. `status` is null, and `code` "timeout" or "unreachable", without a response. */
export class ApiError extends Error {
  readonly status: number | null
  readonly code: string
  readonly fieldErrors: FieldErrors

  constructor(status: number | null, code: string, message: string, fieldErrors: FieldErrors = {}) {
    super(message)
    this.name = "ApiError"
    this.status = status
    this.code = code
    this.fieldErrors = fieldErrors
  }
}

/** Returns null for a cancellation, and for an error that did not come from a request. */
export function convertToApiError(error: unknown): ApiError | null {
  if (!isAxiosError<Partial<Schemas["ErrorResponse"]>>(error) || error.code === "ERR_CANCELED") {
    return null
  }
  if (!error.response) {
    const isTimeout = error.code === "ECONNABORTED" || error.code === "ETIMEDOUT"
    return new ApiError(null, isTimeout ? "timeout" : "unreachable", error.message)
  }
  // A proxy's error page has no `code`.
  const { code = "unavailable", message = error.message, field_errors } = error.response.data ?? {}
  return new ApiError(error.response.status, code, message, field_errors)
}

const USER_MESSAGES: Record<string, string> = {
  timeout: "The server took too long to answer. Try again.",
  unreachable: "Can’t reach the server. Check your connection.",
  unavailable: "Waypost is having trouble just now. Try again in a moment.",
  rate_limited: "Too many tries. Wait a little, then try again.",
  too_large: "That’s too large to send.",
  not_found: "This no longer exists.",
  unauthorized: "You’ve been signed out. Sign in again.",
  account_suspended: "This account has been suspended.",
}

/** Returns the text that tells a user what happened. */
export function describeError(error: unknown): string {
  const message =
    error instanceof ApiError &&
    (USER_MESSAGES[error.code] ?? Object.values(error.fieldErrors)[0]?.[0])
  return message || "Something went wrong. Try again."
}
