import { useNavigation } from "@react-navigation/native"
import Plus from "lucide-react-native/icons/plus"
import QrCodeIcon from "lucide-react-native/icons/qr-code"
import ScanLine from "lucide-react-native/icons/scan-line"
import SearchX from "lucide-react-native/icons/search-x"
import { type ReactElement, useCallback, useState } from "react"
import { View } from "react-native"

import { QrSummary } from "@/components/qr-codes/qr-summary"
import { Button, FloatingCreateButton, IconButton } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { EmptyState } from "@/components/ui/empty-state"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { SwipeableRow } from "@/components/ui/swipeable-row"
import { useDeleteQrCode, useQrCodes } from "@/hooks/use-qr-codes"
import { useToast } from "@/hooks/use-toast"
import type { QrCode } from "@/lib/qr/qr-code"

export function QrListScreen(): ReactElement {
  const navigation = useNavigation()
  const [search, setSearch] = useState("")
  const [qrCodeToDelete, setQrCodeToDelete] = useState<QrCode | null>(null)
  const qrCodes = useQrCodes(search)
  const hasNoCodes =
    search === "" && !qrCodes.isPlaceholderData && qrCodes.data?.pages[0]?.items.length === 0
  const openEditor = () => navigation.navigate("QrEditor")
  const renderRow = useCallback(
    (qrCode: QrCode) => (
      <SwipeableRow
        id={qrCode.id}
        onPress={() => navigation.navigate("QrEditor", { qrCodeId: qrCode.id })}
        onDelete={() => setQrCodeToDelete(qrCode)}
      >
        <QrSummary qrCode={qrCode} />
      </SwipeableRow>
    ),
    [navigation],
  )

  return (
    <Screen
      title="QR codes"
      leading="menu"
      actions={
        <IconButton
          label="Scan a code"
          icon={ScanLine}
          onPress={() => navigation.navigate("QrReader")}
        />
      }
    >
      {!hasNoCodes && (
        <View className="px-4 pb-2">
          <SearchField placeholder="Search QR codes" onSearch={setSearch} />
        </View>
      )}
      <PagedList
        query={qrCodes}
        renderItem={renderRow}
        emptyState={
          hasNoCodes ? (
            <EmptyState
              hasIllustration
              icon={QrCodeIcon}
              title="No QR codes yet"
              message="Put your menu, Wi-Fi or contact card one scan away, in your own colours."
            >
              <Button label="Create" icon={Plus} className="px-10" onPress={openEditor} />
            </EmptyState>
          ) : (
            <EmptyState icon={SearchX} title="No matching codes" message="Try another word." />
          )
        }
      />
      {!hasNoCodes && <FloatingCreateButton label="New QR code" onPress={openEditor} />}
      {qrCodeToDelete && (
        <DeleteDialog qrCode={qrCodeToDelete} onClose={() => setQrCodeToDelete(null)} />
      )}
    </Screen>
  )
}

function DeleteDialog({ qrCode, onClose }: { qrCode: QrCode; onClose: () => void }): ReactElement {
  const { showSuccess, showError } = useToast()
  const deleteQrCode = useDeleteQrCode()
  return (
    <ConfirmDialog
      title={`Delete “${qrCode.name}”?`}
      message={`It leaves your list for good. Printed copies don’t change${qrCode.link ? ", and its short link stays" : ""}.`}
      confirmLabel="Delete"
      isPending={deleteQrCode.isPending}
      onCancel={onClose}
      onConfirm={() =>
        deleteQrCode
          .mutateAsync(qrCode.id)
          .then(() => showSuccess("QR code deleted"), showError)
          .finally(onClose)
      }
    />
  )
}
