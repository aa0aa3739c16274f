// What the fake routes share: their definition, errors, ownership checks and paging.
import type { z } from "zod"

import { ApiError } from "@/services/api/api-error"
import type {
  Method,
  PathFor,
  RequestBody,
  RequestParameters,
  ResponseBody,
} from "@/services/api/operations"

import type { OwnedRecord } from "./records"
import type { FakeState } from "./state"

export type FakeRequest = {
  state: FakeState
  token: string
  /** Throws a 401 for a guest. */
  getUserId: () => string
  getHeader: (name: string) => string | null
  path: Record<string, string>
  query: object
  body: unknown
}

export type FakeResponse = { status: number; data?: unknown; headers?: Record<string, string> }
export type Route = {
  method: Method
  template: string
  handle: (request: FakeRequest) => FakeResponse | Promise<FakeResponse>
}

type TypedRequest<M extends Method, P extends PathFor<M>> = Omit<
  FakeRequest,
  "path" | "query" | "body"
> &
  Required<RequestParameters<M, P>> & { body: RequestBody<M, P> }

export function defineRoute<M extends Method, P extends PathFor<M>>(
  method: M,
  template: P,
  handler: (request: TypedRequest<M, P>) => ResponseBody<M, P> | Promise<ResponseBody<M, P>>,
  status = 200,
): Route {
  return {
    method,
    template,
    handle: async (request) => ({
      status,
      data: await handler(request as unknown as TypedRequest<M, P>),
    }),
  }
}

export function parseFields<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input)
  if (result.success) return result.data
  const entries = result.error.issues.map((issue) => [issue.path.join("."), [issue.message]])
  throw new ApiError(422, "validation_failed", "Invalid fields", Object.fromEntries(entries))
}

export function getOwnedRecord<Item extends OwnedRecord<unknown>>(
  records: Map<string, Item>,
  ownerId: string,
  id: string,
): Item {
  const record = records.get(id)
  if (record?.ownerId !== ownerId) throw new ApiError(404, "not_found", `${id} does not exist`)
  return record
}

/** Returns the owner's records, newest first. */
export function listOwnedRecords<Item extends OwnedRecord<unknown>>(
  records: Map<string, Item>,
  ownerId: string,
): Item[] {
  return [...records.values()].filter((record) => record.ownerId === ownerId).reverse()
}

export function paginate<Item>(
  items: Item[],
  { cursor, limit = 30 }: { cursor?: string; limit?: number },
): { items: Item[]; next_cursor: string | null } {
  const endIndex = Number(cursor || 0) + limit
  return {
    items: items.slice(endIndex - limit, endIndex),
    next_cursor: endIndex < items.length ? String(endIndex) : null,
  }
}

/** Returns `slug`, or a generated one, unless a link or page other than `targetId` has it. */
export function claimSlug(
  state: FakeState,
  slug: string | null | undefined,
  targetId: string,
): string {
  const targets = [...state.links.values(), ...state.pages.values()]
  if (targets.some(({ data }) => data.slug === slug && data.id !== targetId)) {
    throw new ApiError(409, "slug_taken", `slug ${slug} is in use`, { slug: ["Slug taken"] })
  }
  return slug || crypto.randomUUID().slice(0, 6)
}
