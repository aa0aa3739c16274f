import CloudOff from "lucide-react-native/icons/cloud-off"
import LogOut from "lucide-react-native/icons/log-out"
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone"
import Trash2 from "lucide-react-native/icons/trash-2"
import { type ReactElement, useState } from "react"
import { ActivityIndicator, View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { ListGroup, ListRow } from "@/components/ui/list"
import { useDeleteAccount, useSignOutEverywhere } from "@/hooks/use-account"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useSignOut } from "@/hooks/use-session"

const CONFIRMATIONS = {
  signOutEverywhere: {
    title: "Sign out everywhere?",
    message: "You’ll be signed out on every device, including this one. Your links keep working.",
    confirmLabel: "Sign out everywhere",
  },
  deleteAccount: {
    title: "Delete your account?",
    message:
      "All your links, pages, QR codes and analytics will be deleted. Short links you’ve shared or printed will stop working. This can’t be undone.",
    confirmLabel: "Delete everything",
  },
}

export function AccountActions(): ReactElement {
  const isOnline = useIsOnline()
  const signOut = useSignOut()
  const mutations = { signOutEverywhere: useSignOutEverywhere(), deleteAccount: useDeleteAccount() }
  const [action, setAction] = useState<keyof typeof CONFIRMATIONS | null>(null)

  return (
    <View className="gap-3">
      {!isOnline && (
        <Banner
          icon={CloudOff}
          message="You’re offline. Reconnect to sign out everywhere or delete your account."
        />
      )}
      <ListGroup>
        <ListRow
          icon={LogOut}
          label="Sign out"
          trailing={signOut.isPending ? <ActivityIndicator /> : null}
          disabled={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
        <ListRow
          icon={MonitorSmartphone}
          label="Sign out everywhere"
          trailing={null}
          disabled={!isOnline}
          onPress={() => setAction("signOutEverywhere")}
        />
        <ListRow
          icon={Trash2}
          label="Delete account"
          isDestructive
          trailing={null}
          disabled={!isOnline}
          onPress={() => setAction("deleteAccount")}
        />
      </ListGroup>
      {action && (
        <ConfirmDialog
          {...CONFIRMATIONS[action]}
          isPending={mutations[action].isPending}
          onConfirm={() => mutations[action].mutate(undefined, { onError: () => setAction(null) })}
          // A request that has been sent cannot be cancelled.
          onCancel={() => mutations[action].isPending || setAction(null)}
        />
      )}
    </View>
  )
}
