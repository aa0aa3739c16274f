/** The first elements of every query key, so that one feature can invalidate another's data. */
export const queryKeys = {
  config: ["config"],
  home: ["home"],
  analytics: ["analytics"],
  links: ["links"],
  linkLists: ["links", "list"],
  getLink: (linkId: string) => ["links", "detail", linkId],
  pages: ["pages"],
  pageLists: ["pages", "list"],
  getPage: (pageId: string) => ["pages", "detail", pageId],
  qrCodes: ["qr-codes"],
  qrCodeLists: ["qr-codes", "list"],
  getQrCode: (qrCodeId: string) => ["qr-codes", "detail", qrCodeId],
  storedValues: ["stored-values"],
} as const
