import { defineRoute } from "./route"
import { FAKE_PUBLIC_URL } from "./state"

export function getMediaUrl(path: string): string {
  return `${FAKE_PUBLIC_URL}/app/media/${path}`
}

export const mediaRoutes = [
  defineRoute(
    "post",
    "/api/media",
    ({ getUserId }) => {
      getUserId()
      const path = `${crypto.randomUUID()}.png`
      return { path, url: getMediaUrl(path), width: 512, height: 512 }
    },
    201,
  ),
]
