import Info from "lucide-react-native/icons/info"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { ErrorState } from "@/components/ui/empty-state"
import { QueryBoundary } from "@/components/ui/query-boundary"
import { Sheet } from "@/components/ui/sheet"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { useOpenUrl } from "@/hooks/use-open-url"
import { useDraftPreview } from "@/hooks/use-page-preview"
import { useServices } from "@/hooks/use-services"
import { formatQuantity } from "@/lib/format"
import type { PreviewContent } from "@/lib/pages/page-form"

/** Shows unsaved content as the server renders it. */
export function PreviewSheet({
  content,
  unfinishedBlockCount,
  onClose,
}: PreviewContent & { onClose: () => void }): ReactElement {
  const query = useDraftPreview(content)
  return (
    <Sheet isOpen isFullHeight title="Preview" onClose={onClose}>
      {unfinishedBlockCount > 0 && (
        <Banner
          icon={Info}
          tone="accent"
          message={`${formatQuantity(unfinishedBlockCount, "unfinished block is", "unfinished blocks are")} left out.`}
        />
      )}
      <View className="mb-4 flex-1 overflow-hidden rounded-2xl border border-border">
        <QueryBoundary query={query} skeleton={<PageSkeleton />}>
          {({ url }) => <PreviewPage url={url} />}
        </QueryBoundary>
      </View>
    </Sheet>
  )
}

function PreviewPage({ url }: { url: string }): ReactElement {
  const { WebView } = useServices()
  const openUrl = useOpenUrl()
  const [hasFailed, setHasFailed] = useState(false)

  if (hasFailed) return <ErrorState error={null} onRetry={() => setHasFailed(false)} />
  return (
    <WebView
      label="Page preview"
      url={url}
      onLinkPress={openUrl}
      onError={() => setHasFailed(true)}
    />
  )
}

function PageSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <View className="gap-3 px-5 pt-12">
        <Skeleton className="size-26 self-center rounded-full" />
        <Skeleton className="mb-3 h-7 w-1/2 self-center" />
        <Skeleton className="h-14 rounded-xl" />
        <Skeleton className="h-14 rounded-xl" />
        <Skeleton className="h-14 rounded-xl" />
      </View>
    </SkeletonGroup>
  )
}
