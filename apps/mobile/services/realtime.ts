export type Realtime = object

export const realtime: Realtime = {}
