import { zodResolver } from "@hookform/resolvers/zod"
import { memo, type ReactElement, useCallback, useEffect, useState } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"

import { DiscardGuard } from "@/components/ui/discard-guard"
import { SegmentedControl } from "@/components/ui/segmented-control"
import { useBlockList } from "@/hooks/use-block-list"
import { type Page, useCreatePage, useTapTargets, useUpdatePage } from "@/hooks/use-pages"
import { useSubmitErrorHandler } from "@/hooks/use-submit-error-handler"
import { useToast } from "@/hooks/use-toast"
import {
  type PageDraft,
  type PageFormOutput,
  pageFormSchema,
  type PageFormValues,
} from "@/lib/pages/page-form"

import { BlockSheet } from "./block-sheet"
import { BlocksTab } from "./blocks-tab"
import { DesignTab } from "./design-tab"
import { DraftAutosave } from "./draft-autosave"
import { DraftNotice } from "./draft-notice"
import { EditorFooter } from "./editor-footer"
import { ProfileCard } from "./profile-card"
import { ProfileSheet } from "./profile-sheet"
import { SettingsTab } from "./settings-tab"

const TABS = [
  { value: "blocks", label: "Blocks" },
  { value: "design", label: "Design" },
  { value: "settings", label: "Settings" },
] as const
const PROFILE_FIELDS = ["title", "slug", "avatar_path"] as const
const SETTINGS_FIELDS = ["password", "seo_title", "seo_description", "seo_image_path"] as const

type OpenSheet = { kind: "profile" } | { kind: "block"; blockId?: string } | null

type PageEditorProps = {
  /** Undefined for a new page. */
  page?: Page
  /** The values that count as unchanged. Only the first value of this prop is used. */
  initialValues: PageFormValues
  restoredDraft: PageDraft | null
  onStartOver: () => void
  onSaved: (page: Page) => void
}

export const PageEditor = memo(function PageEditor({
  page,
  initialValues,
  restoredDraft,
  onStartOver,
  onSaved,
}: PageEditorProps): ReactElement {
  const [tab, setTab] = useState<(typeof TABS)[number]["value"]>("blocks")
  const [sheet, setSheet] = useState<OpenSheet>(null)
  const form = useForm({
    resolver: zodResolver(pageFormSchema),
    defaultValues: initialValues,
    mode: "onTouched",
  })
  const { control, reset } = form
  const blockList = useBlockList(form)
  const tapTargets = useTapTargets(page)
  const createPage = useCreatePage()
  const updatePage = useUpdatePage()
  const showSubmitError = useSubmitErrorHandler(form)
  const { showSuccess } = useToast()
  const editBlock = useCallback((blockId: string) => setSheet({ kind: "block", blockId }), [])
  const closeSheet = () => setSheet(null)
  // A form without changes has no draft.
  const removeDraft = () => reset(form.getValues())

  useEffect(() => {
    if (restoredDraft) reset(restoredDraft.values, { keepDefaultValues: true })
  }, [restoredDraft, reset])

  function startOver(): void {
    removeDraft()
    onStartOver()
  }

  async function savePage(values: PageFormOutput): Promise<void> {
    try {
      const savedPage = page
        ? await updatePage.mutateAsync({ ...values, id: page.id, slug: values.slug ?? page.slug })
        : await createPage.mutateAsync(values)
      removeDraft()
      showSuccess(page ? "Page saved" : "Page published")
      onSaved(savedPage)
    } catch (error) {
      showSubmitError(error)
    }
  }

  /** Opens the sheet or tab that holds the first invalid field, if there is one. */
  function revealFirstError(): void {
    const isInvalid = (name: keyof PageFormValues | `blocks.${number}`) =>
      form.getFieldState(name).invalid
    const invalidBlock = blockList.blocks.find((_, index) => isInvalid(`blocks.${index}`))
    if (PROFILE_FIELDS.some(isInvalid)) setSheet({ kind: "profile" })
    else if (invalidBlock) editBlock(invalidBlock.id)
    else if (SETTINGS_FIELDS.some(isInvalid)) setTab("settings")
  }

  return (
    <>
      <View className="gap-2 px-4 pb-3">
        <SegmentedControl options={TABS} value={tab} onChange={setTab} />
        {restoredDraft && <DraftNotice draft={restoredDraft} onDiscard={startOver} />}
      </View>
      {tab === "blocks" && (
        <BlocksTab
          blockList={blockList}
          tapTargets={tapTargets}
          header={
            <ProfileCard
              control={control}
              savedSlug={page?.slug}
              onPress={() => setSheet({ kind: "profile" })}
            />
          }
          onAdd={() => setSheet({ kind: "block" })}
          onEdit={editBlock}
        />
      )}
      {tab === "design" && <DesignTab control={control} />}
      {tab === "settings" && (
        <SettingsTab control={control} hasSavedPassword={page?.has_password ?? false} />
      )}
      <EditorFooter
        form={form}
        pageId={page?.id}
        onSave={() => form.handleSubmit(savePage)().then(revealFirstError)}
      />
      {sheet?.kind === "profile" && (
        <ProfileSheet control={control} savedSlug={page?.slug} onClose={closeSheet} />
      )}
      {sheet?.kind === "block" && (
        <BlockSheet
          control={control}
          blockList={blockList}
          tapTargets={tapTargets}
          blockId={sheet.blockId}
          onClose={closeSheet}
        />
      )}
      <DraftAutosave form={form} pageId={page?.id} />
      <DiscardGuard control={control} onDiscard={removeDraft} />
    </>
  )
})
