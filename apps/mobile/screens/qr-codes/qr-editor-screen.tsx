import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactElement } from "react"
import { View } from "react-native"

import { QrEditor } from "@/components/qr-codes/qr-editor"
import { QueryBoundary } from "@/components/ui/query-boundary"
import { Screen } from "@/components/ui/screen"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { useLink } from "@/hooks/use-links"
import { useQrCode } from "@/hooks/use-qr-codes"
import { useUnredactedQrCode } from "@/hooks/use-wifi-passwords"
import { createNewValues, createStoredValues } from "@/lib/qr/form"
import type { ScreenProps } from "@/navigation/routes"

export function QrEditorScreen({ route }: ScreenProps<"QrEditor">): ReactElement {
  const { qrCodeId, url, name, linkId } = route.params ?? {}
  if (qrCodeId) return <StoredCodeEditor qrCodeId={qrCodeId} />
  if (linkId) return <LinkCodeEditor linkId={linkId} name={name} />
  return <QrEditor values={createNewValues({ name, shortUrl: url })} />
}

function StoredCodeEditor({ qrCodeId }: { qrCodeId: string }): ReactElement {
  const query = useQrCode(qrCodeId)
  const qrCode = useUnredactedQrCode(query.data)
  if (!qrCode) return <PendingEditor query={query} />
  return <QrEditor qrCode={qrCode} values={createStoredValues(qrCode)} />
}

function LinkCodeEditor({ linkId, name }: { linkId: string; name?: string }): ReactElement {
  const query = useLink(linkId)
  if (!query.data) return <PendingEditor query={query} />
  const { id, short_url, destination_url } = query.data
  const link = { id, short_url, destination_url }
  return <QrEditor values={createNewValues({ name, shortUrl: short_url, link })} />
}

/** The loading, error and offline states. Data that is still redacted counts as absent. */
function PendingEditor({ query }: { query: UseQueryResult }): ReactElement {
  const skeleton = (
    <SkeletonGroup>
      <View className="gap-4 px-4">
        <Skeleton className="h-73 rounded-2xl" />
        <Skeleton className="h-11 rounded-full" />
        <Skeleton className="h-32 rounded-2xl" />
      </View>
    </SkeletonGroup>
  )
  return (
    <Screen title="QR code" leading="close">
      <QueryBoundary query={{ ...query, data: undefined }} skeleton={skeleton}>
        {() => null}
      </QueryBoundary>
    </Screen>
  )
}
