import { useMutation, type UseMutationResult } from "@tanstack/react-query"
import { useState } from "react"

import type { FieldValues } from "@/lib/tools/fields"
import { InputError } from "@/lib/tools/input-error"
import type { ToolResult } from "@/lib/tools/result"
import { runTool } from "@/lib/tools/run-tool"
import type { FormTool, ToolContext } from "@/lib/tools/tool"
import { ApiError, describeError } from "@/services/api/api-error"

import { useApi, useServices } from "./use-services"

type ToolRun = {
  /** Fails with an `InputError` when the tool or the server rejects a field. */
  mutation: UseMutationResult<ToolResult, Error, FieldValues>
  /** In [0, 1], or null while the tool reports none. */
  progress: number | null
}

export function useToolRun(tool: FormTool): ToolRun {
  const api = useApi()
  const { getRandomBytes } = useServices()
  const [progress, setProgress] = useState<number | null>(null)
  const context: ToolContext = {
    getRandomBytes,
    reportProgress: setProgress,
    fetchReport: (name, input) =>
      api.post(`/api/tools/${name}`, { body: { input } }).catch((error: unknown) => {
        const isInvalid = error instanceof ApiError && error.status === 422
        throw isInvalid ? new InputError("input", describeError(error)) : error
      }),
  }
  const mutation = useMutation({
    // Inputs and results can be passwords or megabytes, so none outlives the screen.
    gcTime: 0,
    mutationFn: async (values: FieldValues) => {
      setProgress(null)
      // A local tool blocks the thread, so the spinner gets a frame first.
      await new Promise(requestAnimationFrame)
      return runTool(tool, values, context)
    },
  })
  return { mutation, progress }
}
