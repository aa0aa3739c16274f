import { useNavigation } from "@react-navigation/native"
import Link2 from "lucide-react-native/icons/link-2"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"

import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { useIsOnline } from "@/hooks/use-connectivity"

export function FirstRun(): ReactElement {
  const navigation = useNavigation()
  return (
    <EmptyState
      hasIllustration
      icon={Link2}
      title="Make your first link"
      message="Paste a long address above, share the short one, and see who opens it."
    >
      <Button
        label="Create a link"
        icon={Plus}
        disabled={!useIsOnline()}
        onPress={() => navigation.navigate("LinkEditor")}
      />
    </EmptyState>
  )
}
