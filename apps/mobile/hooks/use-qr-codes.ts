import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query"

import { narrowQrCode, type QrCode, redactQrCode } from "@/lib/qr/qr-code"
import type { Schemas } from "@/services/api/types"

import { queryKeys } from "./query-keys"
import {
  CURSOR_PAGING,
  getInitialDataFromLists,
  PERSISTED_QUERY,
  type ResultPage,
  updateListItems,
} from "./query-options"
import { useApi, useServices } from "./use-services"
import { removeWifiPassword, storeWifiPasswords } from "./use-wifi-passwords"

type QrCodePages = InfiniteData<ResultPage<QrCode>>

function redactPages(data: QrCodePages): QrCodePages {
  const pages = data.pages.map((page) => ({ ...page, items: page.items.map(redactQrCode) }))
  return { ...data, pages }
}

const PERSISTED_LIST = { ...PERSISTED_QUERY, meta: { isPersisted: true, redact: redactPages } }
const PERSISTED_DETAIL = { ...PERSISTED_QUERY, meta: { isPersisted: true, redact: redactQrCode } }

/** After a cold start the items can be redacted: pass each through `useUnredactedQrCode`. */
export function useQrCodes(search: string): UseInfiniteQueryResult<QrCodePages> {
  const api = useApi()
  const services = useServices()
  return useInfiniteQuery({
    ...CURSOR_PAGING,
    ...(search === "" && PERSISTED_LIST),
    queryKey: [...queryKeys.qrCodeLists, { search }],
    queryFn: async ({ pageParam, signal }) => {
      const page = await api.get("/api/qr", { query: { search, cursor: pageParam }, signal })
      const items = page.items.map(narrowQrCode)
      void storeWifiPasswords(services, items)
      return { ...page, items }
    },
    placeholderData: keepPreviousData,
  })
}

/** After a cold start the data can be redacted: pass it through `useUnredactedQrCode`. */
export function useQrCode(qrCodeId: string): UseQueryResult<QrCode> {
  const api = useApi()
  const services = useServices()
  const queryClient = useQueryClient()
  return useQuery({
    ...PERSISTED_DETAIL,
    ...getInitialDataFromLists<QrCode>(queryClient, queryKeys.qrCodeLists, qrCodeId),
    queryKey: queryKeys.getQrCode(qrCodeId),
    refetchOnMount: "always",
    queryFn: async ({ signal }) => {
      const path = { qr_code_id: qrCodeId }
      const qrCode = narrowQrCode(await api.get("/api/qr/{qr_code_id}", { path, signal }))
      void storeWifiPasswords(services, [qrCode])
      return qrCode
    },
  })
}

/** Changes the code with `qrCodeId`, or creates one without it. */
export function useSaveQrCode(
  qrCodeId: string | undefined,
): UseMutationResult<Schemas["QrCodeResponse"], Error, Schemas["QrCodeCreate"]> {
  const api = useApi()
  const services = useServices()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (body) =>
      qrCodeId
        ? api.patch("/api/qr/{qr_code_id}", { path: { qr_code_id: qrCodeId }, body })
        : api.post("/api/qr", { body }),
    onSuccess: (response) => {
      void storeWifiPasswords(services, [narrowQrCode(response)])
      queryClient.setQueryData(queryKeys.getQrCode(response.id), response)
      for (const queryKey of [queryKeys.qrCodes, queryKeys.home]) {
        void queryClient.invalidateQueries({ queryKey })
      }
    },
  })
}

export function useDeleteQrCode(): UseMutationResult<void, Error, string> {
  const api = useApi()
  const services = useServices()
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: (qrCodeId) =>
      api.delete("/api/qr/{qr_code_id}", { path: { qr_code_id: qrCodeId } }),
    onSuccess: (_, qrCodeId) => {
      void removeWifiPassword(services, qrCodeId)
      updateListItems<QrCode>(queryClient, queryKeys.qrCodeLists, (qrCodes) =>
        qrCodes.filter((qrCode) => qrCode.id !== qrCodeId),
      )
      queryClient.removeQueries({ queryKey: queryKeys.getQrCode(qrCodeId) })
      for (const queryKey of [queryKeys.qrCodes, queryKeys.home]) {
        void queryClient.invalidateQueries({ queryKey })
      }
    },
  })
}
