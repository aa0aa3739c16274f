import { PortalHost } from "@rn-primitives/portal"
import { createContext, type ReactElement, type ReactNode, use, useEffect, useId } from "react"
import { Platform } from "react-native"
import { FullWindowOverlay } from "react-native-screens"
import { create } from "zustand"

const HostNameContext = createContext<string | undefined>(undefined)

/** The mounted hosts, from the bottom one to the top one. */
const useHostStore = create<{ names: string[] }>(() => ({ names: [] }))

/** Draws the dialogs of its children above them. The app has one, and so has each sheet. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const name = useId()
  useEffect(() => {
    useHostStore.setState(({ names }) => ({ names: [...names, name] }))
    return () =>
      useHostStore.setState(({ names }) => ({ names: names.filter((other) => other !== name) }))
  }, [name])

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

/** False while a sheet covers the calling component. */
export function useIsInTopHost(): boolean {
  const name = useOverlayHostName()
  return useHostStore(({ names }) => names.at(-1) === name)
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
