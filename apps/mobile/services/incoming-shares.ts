export type IncomingShares = object

export const incomingShares: IncomingShares = {}
