// The offline cache holds no Wi-Fi password. They are kept in the device's keystore instead.
import { useQuery } from "@tanstack/react-query"

import { isRedacted, type QrCode, replacePassword } from "@/lib/qr/qr-code"
import type { Services } from "@/services/services"

import { useServices } from "./use-services"
import { SECRET_INDEX_PREFIX } from "./use-session"

type StoredPassword = { password: string; updatedAt: string }

function getStorageKey(qrCodeId: string): string {
  return `wifi-password.${qrCodeId}`
}

/** Never rejects: without its stored password, a code only needs a connection. */
export async function storeWifiPasswords(services: Services, qrCodes: QrCode[]): Promise<void> {
  await Promise.allSettled(
    qrCodes.map(async ({ id, template, payload, updated_at }) => {
      if (template !== "wifi") return
      const stored: StoredPassword = { password: payload.password, updatedAt: updated_at }
      await services.storage.setItem(SECRET_INDEX_PREFIX + getStorageKey(id), "")
      await services.secureStorage.setItem(getStorageKey(id), JSON.stringify(stored))
    }),
  )
}

export async function removeWifiPassword(services: Services, qrCodeId: string): Promise<void> {
  await services.secureStorage.removeItem(getStorageKey(qrCodeId))
  await services.storage.removeItem(SECRET_INDEX_PREFIX + getStorageKey(qrCodeId))
}

/** Returns `qrCode` with its password, or undefined if this version's password is not at hand. */
export function useUnredactedQrCode(qrCode: QrCode | undefined): QrCode | undefined {
  const { secureStorage } = useServices()
  const needsPassword = qrCode !== undefined && isRedacted(qrCode)
  const { data: stored } = useQuery({
    queryKey: ["wifi-password", qrCode?.id, qrCode?.updated_at],
    enabled: needsPassword,
    networkMode: "always",
    queryFn: async (): Promise<StoredPassword | null> =>
      JSON.parse((await secureStorage.getItem(getStorageKey(qrCode!.id))) ?? "null"),
  })
  if (!needsPassword) return qrCode
  return stored?.updatedAt === qrCode.updated_at
    ? replacePassword(qrCode, stored.password)
    : undefined
}
