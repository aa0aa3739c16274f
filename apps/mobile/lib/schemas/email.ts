import { createTextSchema } from "./fields"

export const emailSchema = createTextSchema(254).regex(
  /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/,
  "Enter an email address, like name@example.org",
)
