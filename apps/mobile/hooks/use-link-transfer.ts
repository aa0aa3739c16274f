import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query"
import { format } from "date-fns/format"
import { useState } from "react"

import { createCsvFile } from "@/lib/csv-file"
import { ApiError } from "@/services/api/api-error"
import { BULK_REQUEST_TIMEOUT_MILLISECONDS } from "@/services/api/client"
import type { Schemas } from "@/services/api/types"
import type { PickedDocument } from "@/services/document-picker"

import { queryKeys } from "./query-keys"
import { useApi, useServices } from "./use-services"
import { useToast } from "./use-toast"

const MAX_FILE_BYTE_COUNT = 20_000_000

export type ImportReport = Schemas["LinkImportReport"]
export type ImportRow = Schemas["LinkImportRow"]

export type LinkImport = {
  file: PickedDocument | null
  /** The dry run, which starts when a file is chosen. */
  preview: UseMutationResult<ImportReport, Error, PickedDocument>
  submission: UseMutationResult<ImportReport, Error, PickedDocument>
  /** From 0 to 1, for the request that is running. */
  uploadProgress: number
  chooseFile: () => Promise<void>
  clearFile: () => void
}

export function useLinkImport(): LinkImport {
  const api = useApi()
  const queryClient = useQueryClient()
  const { documentPicker } = useServices()
  const toast = useToast()
  const [uploadProgress, setUploadProgress] = useState(0)

  async function uploadFile(file: PickedDocument, isDryRun: boolean): Promise<ImportReport> {
    if ((file.byteCount ?? 0) > MAX_FILE_BYTE_COUNT) {
      const message = `byteCount must be <= ${MAX_FILE_BYTE_COUNT}, got ${file.byteCount}`
      const fieldErrors = { file: ["This file is over 20 MB. Split it in parts."] }
      throw new ApiError(422, "validation_failed", message, fieldErrors)
    }
    setUploadProgress(0)
    const body = new FormData()
    body.append("file", file.formDataPart)
    return api.post("/api/links/import", {
      query: { dry_run: isDryRun },
      body,
      timeout: BULK_REQUEST_TIMEOUT_MILLISECONDS,
      onUploadProgress: (event) => setUploadProgress(event.progress ?? 0),
    })
  }

  // A report can have 50,000 rows, so it is not kept once the screen has dropped it.
  const preview = useMutation({
    mutationFn: (file: PickedDocument) => uploadFile(file, true),
    gcTime: 0,
  })
  const submission = useMutation({
    mutationFn: (file: PickedDocument) => uploadFile(file, false),
    gcTime: 0,
    onSuccess: () => toast.showSuccess("Import finished"),
    // The server can finish an import whose request timed out.
    onSettled: () => {
      for (const queryKey of [queryKeys.links, queryKeys.home]) {
        void queryClient.invalidateQueries({ queryKey })
      }
    },
  })

  return {
    file: preview.variables ?? null,
    preview,
    submission,
    uploadProgress,
    async chooseFile() {
      const file = await documentPicker.pickCsvFile().catch(toast.showError)
      if (!file) return
      submission.reset()
      preview.mutate(file)
    },
    clearFile() {
      preview.reset()
      submission.reset()
    },
  }
}

/** Opens the share sheet with all the links as a CSV file. */
export function useLinkExport(): UseMutationResult<void, Error, void> {
  const api = useApi()
  const { sharing } = useServices()
  const toast = useToast()
  return useMutation({
    mutationFn: async () => {
      const name = `waypost-links-${format(new Date(), "yyyy-MM-dd")}.csv`
      const csv = await api.get("/api/links/export", { timeout: BULK_REQUEST_TIMEOUT_MILLISECONDS })
      await sharing.shareFile(createCsvFile(name, csv))
    },
    onError: (error) => toast.showError(error),
  })
}
