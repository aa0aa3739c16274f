import { zodResolver } from "@hookform/resolvers/zod"
import CloudOff from "lucide-react-native/icons/cloud-off"
import { type ReactElement, useState } from "react"
import { useForm } from "react-hook-form"
import { AccessibilityInfo, Keyboard, View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { ErrorState } from "@/components/ui/empty-state"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useServices } from "@/hooks/use-services"
import { useToolHistory } from "@/hooks/use-tool-history"
import { useToolRun } from "@/hooks/use-tool-run"
import type { FieldValues } from "@/lib/tools/fields"
import { applyExample, createFormSchema, getDefaultValues } from "@/lib/tools/form"
import { createRunEntry, type HistoryEntry } from "@/lib/tools/history"
import { InputError } from "@/lib/tools/input-error"
import type { ToolId } from "@/lib/tools/registry"
import type { ToolResult } from "@/lib/tools/result"
import type { FormTool } from "@/lib/tools/tool"

import { HistorySection } from "./history-section"
import { ResultSection } from "./result-section"
import { IdleStatus, OfflineStatus, PendingStatus } from "./run-status"
import { ToolFields } from "./tool-fields"
import { ToolLayout } from "./tool-layout"

export function ToolForm({ tool }: { tool: FormTool<ToolId> }): ReactElement {
  const { haptics } = useServices()
  const isOffline = !useIsOnline() && tool.needsConnection === true
  const { recordEntry } = useToolHistory(tool.id)
  const { mutation, progress } = useToolRun(tool)
  const [selectedEntry, setSelectedEntry] = useState<HistoryEntry | null>(null)
  const form = useForm<FieldValues>({
    defaultValues: getDefaultValues(tool.fields),
    resolver: (values, ...rest) =>
      zodResolver(createFormSchema(tool.fields, values.mode))(values, ...rest),
  })
  const result = selectedEntry?.result ?? mutation.data

  function clearOutput(): void {
    mutation.reset()
    setSelectedEntry(null)
  }

  function handleResult(newResult: ToolResult, values: FieldValues): void {
    haptics.play("success")
    AccessibilityInfo.announceForAccessibility("Result ready")
    recordEntry(createRunEntry(tool, values, newResult, new Date()))
  }

  function handleError(error: Error): void {
    haptics.play("error")
    if (!(error instanceof InputError)) return
    form.setError(error.fieldName, { message: error.userMessage }, { shouldFocus: true })
  }

  const submitForm = form.handleSubmit((values) => {
    if (isOffline || mutation.isPending) return
    Keyboard.dismiss()
    setSelectedEntry(null)
    mutation.mutate(values, { onSuccess: handleResult, onError: handleError })
  }, clearOutput)

  function restoreEntry(entry: HistoryEntry): void {
    mutation.reset()
    form.reset({ ...getDefaultValues(tool.fields), ...entry.values })
    setSelectedEntry(entry)
  }

  function renderOutput(): ReactElement {
    if (mutation.isPending) return <PendingStatus progress={progress} />
    if (result) return <ResultSection result={result} savedAt={selectedEntry?.at} />
    if (isOffline) return <OfflineStatus />
    if (mutation.error && !(mutation.error instanceof InputError)) {
      return <ErrorState error={mutation.error} onRetry={submitForm} />
    }
    return <IdleStatus tool={tool} />
  }

  return (
    <ToolLayout
      inputs={
        <>
          <ToolFields
            fields={tool.fields}
            control={form.control}
            onSubmit={submitForm}
            onModeChange={() => {
              form.clearErrors()
              clearOutput()
            }}
          />
          {isOffline && result && <Banner icon={CloudOff} message="Needs a connection" />}
          <View className="flex-row gap-2">
            <Button
              label="Example"
              variant="secondary"
              disabled={mutation.isPending}
              onPress={() => {
                form.reset(applyExample(tool, form.getValues()))
                clearOutput()
              }}
            />
            <Button
              label="Run"
              className="flex-1"
              disabled={isOffline || mutation.isPending}
              onPress={submitForm}
            />
          </View>
        </>
      }
      output={renderOutput()}
      resultKey={selectedEntry?.at ?? (result && String(mutation.submittedAt))}
      history={
        <HistorySection toolId={tool.id} disabled={mutation.isPending} onSelect={restoreEntry} />
      }
    />
  )
}
