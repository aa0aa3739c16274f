import { z } from "zod"

import { passwordSchema } from "./fields"

/** An editor's password: "" keeps the stored one, null removes it, and other text replaces it. */
export const passwordChangeSchema = z
  .string()
  .nullable()
  .transform((text) => (text === "" ? undefined : text))
  .pipe(passwordSchema.nullish())
