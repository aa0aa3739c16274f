import { useEffect } from "react"
import { useDebouncedCallback } from "use-debounce"

import { usePageDraft } from "@/hooks/use-page-draft"
import { createDraft, type PageForm } from "@/lib/pages/page-form"

const WRITE_INTERVAL_MILLISECONDS = 500

/**
 * Keeps the stored draft equal to the form while it has changes, and removes it when it has none.
 * It is a component so that a write does not render the editor.
 */
export function DraftAutosave({ form, pageId }: { form: PageForm; pageId?: string }): null {
  const { setValue: setDraft } = usePageDraft(pageId)
  const scheduleWrite = useDebouncedCallback(
    (isDirty: boolean) => setDraft(isDirty ? createDraft(form.getValues()) : null),
    WRITE_INTERVAL_MILLISECONDS,
    { maxWait: WRITE_INTERVAL_MILLISECONDS },
  )

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true, isDirty: true },
        callback: ({ isDirty = true }) => {
          void scheduleWrite(isDirty)
          // The editor closes right after a save or a discard, which would cancel the timer.
          if (!isDirty) void scheduleWrite.flush()
        },
      }),
    [form, scheduleWrite],
  )

  return null
}
