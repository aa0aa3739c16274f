import ExternalLink from "lucide-react-native/icons/external-link"
import { type ReactElement, useCallback, useMemo, useState } from "react"

import { PageEditor } from "@/components/pages/page-editor"
import { TemplatePicker } from "@/components/pages/template-picker"
import { IconButton } from "@/components/ui/button"
import { QueryBoundary } from "@/components/ui/query-boundary"
import { Screen } from "@/components/ui/screen"
import { ListSkeleton } from "@/components/ui/skeleton"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useCreateId } from "@/hooks/use-create-id"
import { useRestoredDraft } from "@/hooks/use-page-draft"
import { useOpenLivePage } from "@/hooks/use-page-preview"
import { type Page, usePage } from "@/hooks/use-pages"
import { convertToFormValues, type PageFormValues } from "@/lib/pages/page-form"
import { applyTemplate } from "@/lib/pages/templates"
import type { ScreenProps } from "@/navigation/routes"

export function PageEditorScreen({ navigation, route }: ScreenProps<"PageEditor">): ReactElement {
  const pageId = route.params?.pageId
  const leaveEditor = useCallback(
    (page: Page) =>
      pageId ? navigation.goBack() : navigation.replace("PageDetail", { pageId: page.id }),
    [navigation, pageId],
  )
  return (
    <Screen
      title={pageId ? "Edit page" : "New page"}
      leading="close"
      actions={pageId && <LivePageButton pageId={pageId} />}
    >
      {pageId ? (
        <SavedPageLoader pageId={pageId} onSaved={leaveEditor} />
      ) : (
        <EditorStart onSaved={leaveEditor} />
      )}
    </Screen>
  )
}

type OnSaved = (page: Page) => void

function SavedPageLoader({ pageId, onSaved }: { pageId: string; onSaved: OnSaved }): ReactElement {
  return (
    <QueryBoundary query={usePage(pageId)} skeleton={<ListSkeleton />}>
      {(page) => <EditorStart page={page} onSaved={onSaved} />}
    </QueryBoundary>
  )
}

/** Starts the editor from an interrupted edit, else from the saved page, else from a template. */
function EditorStart({ page, onSaved }: { page?: Page; onSaved: OnSaved }): ReactElement | null {
  const createId = useCreateId()
  const { draft, dismissDraft } = useRestoredDraft(page?.id)
  const [templateValues, setTemplateValues] = useState<PageFormValues | null>(null)
  const savedValues = useMemo(() => convertToFormValues(page ?? {}), [page])

  if (draft === undefined) return null
  if (!page && !draft && !templateValues) {
    return (
      <TemplatePicker onPick={(template) => setTemplateValues(applyTemplate(template, createId))} />
    )
  }
  return (
    <PageEditor
      key={draft ? "draft" : "saved"}
      page={page}
      initialValues={templateValues ?? savedValues}
      restoredDraft={draft}
      onStartOver={dismissDraft}
      onSaved={onSaved}
    />
  )
}

function LivePageButton({ pageId }: { pageId: string }): ReactElement {
  const isOnline = useIsOnline()
  const openLivePage = useOpenLivePage()
  return (
    <IconButton
      label="Open live page"
      icon={ExternalLink}
      disabled={!isOnline || openLivePage.isPending}
      onPress={() => openLivePage.mutate(pageId)}
    />
  )
}
