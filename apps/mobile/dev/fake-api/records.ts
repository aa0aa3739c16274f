import type { Schemas } from "@/services/api/types"

/** The schema called `Name`, or `Fallback` while the API has no such schema. */
type SchemaOr<Name, Fallback> = Name extends keyof Schemas ? Schemas[Name] : Fallback

export type OwnedRecord<Data> = { ownerId: string; data: Data }
export type FakeTarget<Data> = OwnedRecord<Data> & { password: string | null }

export type FakeLink = FakeTarget<Schemas["LinkResponse"]>
export type FakePage = FakeTarget<SchemaOr<"PageResponse", { id: string; slug: string }>>
export type FakeQrCode = OwnedRecord<SchemaOr<"QrCodeResponse", { id: string }>>
