// The stored form of the query cache.
import type { PersistedClient } from "@tanstack/react-query-persist-client"

// Android reads at most about 2 MB per AsyncStorage value, and a character takes up to 3 bytes.
export const MAX_CACHE_LENGTH = 600_000
const MAX_PAGE_COUNT = 10

export type OfflineMeta = {
  isPersisted?: boolean
  /** Returns the data without the secrets that must stay out of AsyncStorage. */
  redact?: (data: never) => unknown
}

type PersistedQuery = PersistedClient["clientState"]["queries"][number]

/** Keeps the most recently fetched queries that fit in `MAX_CACHE_LENGTH` characters. */
export function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(prepareQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
  const queries: PersistedQuery[] = []
  let remainingLength = MAX_CACHE_LENGTH
  for (const query of candidates) {
    const length = JSON.stringify(query).length
    if (length > remainingLength) continue
    remainingLength -= length
    queries.push(query)
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } })
}

function prepareQuery(query: PersistedQuery): PersistedQuery {
  const { redact }: OfflineMeta = query.meta ?? {}
  const data = truncatePages(query.state.data)
  // A query whose refetch failed still has data, and is restored as a success.
  const state = {
    ...query.state,
    status: "success" as const,
    error: null,
    fetchFailureReason: null,
  }
  return { ...query, state: { ...state, data: redact ? redact(data as never) : data } }
}

function truncatePages(data: unknown): unknown {
  const { pages, pageParams } = data as { pages?: unknown; pageParams?: unknown }
  if (!Array.isArray(pages) || !Array.isArray(pageParams)) return data
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) }
}
