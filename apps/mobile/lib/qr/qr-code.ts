// A stored QR code, and its form in the offline cache.
import type { Schemas } from "@/services/api/types"

import type { QrContent } from "./content"

export type QrCode = Omit<Schemas["QrCodeResponse"], "template" | "payload"> & QrContent

/** The server validates `payload` by `template`, which its OpenAPI types cannot express. */
export function narrowQrCode(response: Schemas["QrCodeResponse"]): QrCode {
  return response as QrCode
}

export function replacePassword(qrCode: QrCode, password: string): QrCode {
  return qrCode.template === "wifi"
    ? { ...qrCode, payload: { ...qrCode.payload, password } }
    : qrCode
}

export function redactQrCode(qrCode: QrCode): QrCode {
  return replacePassword(qrCode, "")
}

/** A protected network always has a password, so an empty one has been redacted. */
export function isRedacted({ template, payload }: QrCode): boolean {
  return template === "wifi" && payload.security_type !== "nopass" && payload.password === ""
}
