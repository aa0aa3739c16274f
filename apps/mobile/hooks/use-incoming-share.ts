import { StackActions, useNavigation } from "@react-navigation/native"
import { useEffect } from "react"

import { findWebUrl } from "@/lib/links/find-web-url"

import { useServices } from "./use-services"
import { useToast } from "./use-toast"

/** Opens the link editor for an address that another app shares. A share waits for sign-in. */
export function useIncomingShare(): void {
  const navigation = useNavigation()
  const { incomingShares } = useServices()
  const { showError } = useToast()

  useEffect(
    () =>
      incomingShares.subscribe((text) => {
        const destinationUrl = findWebUrl(text)
        // `push` keeps an editor that is already open, with its unsaved changes.
        if (destinationUrl) navigation.dispatch(StackActions.push("LinkEditor", { destinationUrl }))
        else showError("There’s no web address in what you shared.")
      }),
    [incomingShares, navigation, showError],
  )
}
