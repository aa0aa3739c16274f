import type { UseQueryResult } from "@tanstack/react-query"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement, ReactNode } from "react"
import { ScrollView } from "react-native"

import { useIsOnline } from "@/hooks/use-connectivity"
import { ApiError } from "@/services/api/api-error"

import { Banner, OfflineBanner } from "./banner"
import { ErrorState, OfflineState } from "./empty-state"

type QueryBoundaryProps<Data> = {
  query: Pick<
    UseQueryResult<Data>,
    "data" | "error" | "dataUpdatedAt" | "isPlaceholderData" | "isFetching"
  > & { refetch: () => unknown }
  skeleton: ReactElement
  children: (data: Data) => ReactNode
}

/** Shows a query's loading, error and offline states, and otherwise its data. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  const isOnline = useIsOnline()
  const isDeleted = query.error instanceof ApiError && query.error.status === 404

  if (!isOnline && (query.data === undefined || query.isPlaceholderData)) {
    return (
      <ScrollableState>
        <OfflineState />
      </ScrollableState>
    )
  }
  if (query.data === undefined || isDeleted) {
    return query.error && !query.isFetching ? (
      <ScrollableState>
        <ErrorState error={query.error} onRetry={() => query.refetch()} />
      </ScrollableState>
    ) : (
      skeleton
    )
  }
  return (
    <>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      {isOnline && query.error && (
        <Banner
          icon={TriangleAlert}
          message="Couldn’t refresh. This may be out of date."
          className="mx-4 mb-2"
        />
      )}
      {children(query.data)}
    </>
  )
}

/** Keeps a state's action reachable with large text. */
function ScrollableState({ children }: { children: ReactElement }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      {children}
    </ScrollView>
  )
}
