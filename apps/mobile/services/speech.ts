export type Speech = object

export const speech: Speech = {}
