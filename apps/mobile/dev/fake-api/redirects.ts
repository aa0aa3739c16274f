import type { Route } from "./route"

export const redirectRoutes: Route[] = []
