import type { ReactElement } from "react"

import { LinkForm } from "@/components/links/link-form"
import { QueryBoundary } from "@/components/ui/query-boundary"
import { Screen } from "@/components/ui/screen"
import { DetailSkeleton } from "@/components/ui/skeleton"
import { useLink } from "@/hooks/use-links"
import type { ScreenProps } from "@/navigation/routes"

export function LinkEditorScreen({ navigation, route }: ScreenProps<"LinkEditor">): ReactElement {
  const linkId = route.params?.linkId
  return (
    <Screen title={linkId ? "Edit link" : "New link"} leading="close">
      {linkId ? (
        <ExistingLinkForm linkId={linkId} onSaved={navigation.goBack} />
      ) : (
        <LinkForm onSaved={(link) => navigation.replace("LinkDetail", { linkId: link.id })} />
      )}
    </Screen>
  )
}

function ExistingLinkForm({
  linkId,
  onSaved,
}: {
  linkId: string
  onSaved: () => void
}): ReactElement {
  return (
    <QueryBoundary query={useLink(linkId)} skeleton={<DetailSkeleton />}>
      {(link) => <LinkForm link={link} onSaved={() => onSaved()} />}
    </QueryBoundary>
  )
}
