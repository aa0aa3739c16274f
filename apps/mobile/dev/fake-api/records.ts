import type { Schemas } from "@/services/api/types"

export type OwnedRecord<Data> = { ownerId: string; data: Data }
export type FakeTarget<Data> = OwnedRecord<Data> & { password: string | null }

export type FakeLink = FakeTarget<Schemas["LinkResponse"]>
export type FakePage = FakeTarget<Schemas["PageResponse"]>
export type FakeQrCode = OwnedRecord<Schemas["QrCodeResponse"]>
