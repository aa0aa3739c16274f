import { endUserSessions } from "./auth"
import { defineRoute, type Route } from "./route"

export const accountRoutes: Route[] = [
  defineRoute(
    "delete",
    "/api/account",
    ({ state, getUserId }) => {
      const userId = getUserId()
      for (const records of [state.links, state.pages, state.qrCodes]) {
        for (const [id, { ownerId }] of records) if (ownerId === userId) records.delete(id)
      }
      state.visits = state.visits.filter(
        ({ targetId }) => state.links.has(targetId) || state.pages.has(targetId),
      )
      for (const [email, { id }] of state.usersByEmail) {
        if (id === userId) state.usersByEmail.delete(email)
      }
      endUserSessions(state, userId)
    },
    204,
  ),
]
