import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

export type TabRoutes = {
  Home: undefined
  Links: undefined
  Pages: undefined
  QrCodes: undefined
  Tools: undefined
}

export type DrawerRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined }

export type RootRoutes = {
  SignIn: undefined
  /** `confirmationToken` links a Google or Apple identity once the code is entered. */
  SignInCode: { email: string; confirmationToken?: string }
  GuestTools: undefined
  Main: NavigatorScreenParams<DrawerRoutes> | undefined
  LinkDetail: { linkId: string }
  LinkEditor: { linkId?: string; duplicateOfId?: string; destinationUrl?: string } | undefined
  PageDetail: { pageId: string }
  PageEditor: { pageId?: string } | undefined
  /** `url` and `name` prefill a new code, and `linkId` makes it trackable through that link. */
  QrEditor: { qrCodeId?: string; url?: string; name?: string; linkId?: string } | undefined
  QrReader: undefined
  /** Without `target`, shows the whole account. */
  Analytics: { target?: { id: string; type: "link" | "page"; slug: string } } | undefined
  ImportExport: undefined
  Settings: undefined
  Tool: { toolId: string }
}

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
