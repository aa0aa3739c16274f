import { type ReactElement, useState } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"

import { useIsOnline } from "@/hooks/use-connectivity"
import { useThemeColor } from "@/hooks/use-theme-color"

type PullToRefreshProps = Omit<RefreshControlProps, "refreshing" | "onRefresh"> & {
  onRefresh: () => Promise<unknown>
}

/** A `refreshControl` that spins for the user's pull only, not for background refetches. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false)
  const isOnline = useIsOnline()
  const color = useThemeColor("muted-foreground")
  return (
    <RefreshControl
      {...props}
      tintColor={color}
      colors={[color]}
      progressBackgroundColor={useThemeColor("surface")}
      refreshing={isRefreshing && isOnline}
      onRefresh={() => {
        setIsRefreshing(true)
        void onRefresh().finally(() => setIsRefreshing(false))
      }}
    />
  )
}
