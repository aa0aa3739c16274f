import type { ReactElement } from "react"

import { LinkForm } from "@/components/links/editor/link-form"
import { QueryBoundary } from "@/components/ui/query-boundary"
import { Screen } from "@/components/ui/screen"
import { DetailSkeleton } from "@/components/ui/skeleton"
import {
  type Link,
  useCreateLink,
  useDuplicateLink,
  useLink,
  useUpdateLink,
} from "@/hooks/use-links"
import { useToast } from "@/hooks/use-toast"
import type { ScreenProps } from "@/navigation/routes"

export function LinkEditorScreen({ navigation, route }: ScreenProps<"LinkEditor">): ReactElement {
  const { linkId, duplicateOfId, destinationUrl } = route.params ?? {}
  const { showSuccess } = useToast()

  function showCreatedLink(link: Link): void {
    showSuccess("Link created")
    navigation.replace("LinkDetail", { linkId: link.id })
  }

  function closeAfterSave(): void {
    showSuccess("Link saved")
    navigation.goBack()
  }

  if (linkId) return <ExistingLinkEditor linkId={linkId} onSaved={closeAfterSave} />
  if (duplicateOfId) return <DuplicateLinkEditor linkId={duplicateOfId} onSaved={showCreatedLink} />
  return <NewLinkEditor destinationUrl={destinationUrl} onSaved={showCreatedLink} />
}

type EditorProps = { onSaved: (link: Link) => void }

function NewLinkEditor({
  destinationUrl,
  onSaved,
}: EditorProps & { destinationUrl?: string }): ReactElement {
  const createLink = useCreateLink()
  return (
    <Screen title="New link" leading="close">
      <LinkForm
        source={{ destination_url: destinationUrl }}
        submitLabel="Create link"
        onSubmit={(fields) => createLink.mutateAsync(fields).then(onSaved)}
      />
    </Screen>
  )
}

function ExistingLinkEditor({ linkId, onSaved }: EditorProps & { linkId: string }): ReactElement {
  const updateLink = useUpdateLink()
  return (
    <Screen title="Edit link" leading="close">
      <QueryBoundary query={useLink(linkId)} skeleton={<DetailSkeleton />}>
        {(link) => (
          <LinkForm
            source={link}
            submitLabel="Save"
            onSubmit={({ slug, ...fields }) =>
              updateLink
                .mutateAsync({ ...fields, id: linkId, slug: slug ?? link.slug })
                .then(onSaved)
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  )
}

function DuplicateLinkEditor({ linkId, onSaved }: EditorProps & { linkId: string }): ReactElement {
  const duplicateLink = useDuplicateLink()
  return (
    <Screen title="Duplicate link" leading="close">
      <QueryBoundary query={useLink(linkId)} skeleton={<DetailSkeleton />}>
        {(link) => (
          <LinkForm
            source={{ ...link, slug: undefined }}
            submitLabel="Create link"
            onSubmit={(fields) =>
              duplicateLink.mutateAsync({ ...fields, id: linkId, enabled: true }).then(onSaved)
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  )
}
