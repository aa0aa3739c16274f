import type { Route } from "./route"

export const linkTransferRoutes: Route[] = []
