import { PortalHost } from "@rn-primitives/portal"
import { createContext, type ReactElement, type ReactNode, use, useId } from "react"
import { Platform } from "react-native"
import { FullWindowOverlay } from "react-native-screens"

const HostNameContext = createContext<string | undefined>(undefined)

/** Draws the dialogs of its children above them. The app has one, and so has each sheet. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const name = useId()
  return (
    <HostNameContext value={name}>
      {children}
      <PortalHost name={name} />
    </HostNameContext>
  )
}

export function useOverlayHostName(): string | undefined {
  return use(HostNameContext)
}

/** On iOS, a modal screen covers the root view, so an overlay needs a layer above the window. */
export function WindowOverlay({
  isModal,
  children,
}: {
  isModal: boolean
  children: ReactElement
}): ReactElement {
  if (Platform.OS !== "ios") return children
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {children}
    </FullWindowOverlay>
  )
}
