// Types that look up one operation of the generated schema by method and path.
import type { paths } from "./schema"

export type Method = "get" | "post" | "patch" | "delete"

export type PathFor<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never
}[keyof paths]

type Operation<M extends Method, P extends keyof paths> = NonNullable<paths[P][M]>

type ContentOf<T> = T extends { content: infer Content } ? Content[keyof Content] : void

export type RequestParameters<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { parameters: infer Parameters }
    ? Pick<Parameters, keyof Parameters & ("path" | "query")>
    : never

export type RequestBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { requestBody?: { content: infer Content } }
    ? Content extends { "application/json": infer Json }
      ? Json
      : FormData
    : never

export type ResponseBody<M extends Method, P extends keyof paths> =
  Operation<M, P> extends { responses: infer Responses }
    ? ContentOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
    : never
