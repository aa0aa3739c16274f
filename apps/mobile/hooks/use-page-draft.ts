import { useCallback, useState } from "react"

import type { PageDraft } from "@/lib/pages/page-form"

import { useStoredValue } from "./use-stored-value"

/** The stored, unsaved edit of a page, or without `pageId`, of a new page. */
export function usePageDraft(
  pageId: string | undefined,
): ReturnType<typeof useStoredValue<PageDraft>> {
  return useStoredValue<PageDraft>(`user:page-draft:${pageId ?? "new"}`)
}

type RestoredDraft = {
  /** Null without a draft, and undefined while it is being read. */
  draft: PageDraft | null | undefined
  /** Stops offering `draft`. The stored copy is the editor's to remove. */
  dismissDraft: () => void
}

/** Returns the draft as it was at mount, and ignores the editor's later writes. */
export function useRestoredDraft(pageId: string | undefined): RestoredDraft {
  const storedDraft = usePageDraft(pageId).value
  const [draft, setDraft] = useState(storedDraft)
  if (draft === undefined && storedDraft !== undefined) setDraft(storedDraft)
  return { draft, dismissDraft: useCallback(() => setDraft(null), []) }
}
