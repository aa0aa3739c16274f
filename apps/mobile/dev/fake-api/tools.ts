import type { Route } from "./route"

export const toolRoutes: Route[] = []
