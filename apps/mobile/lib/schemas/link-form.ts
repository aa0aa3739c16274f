import { z } from "zod"

import { allowBlank, createTextSchema, slugSchema, webUrlSchema } from "./fields"

export const linkFormSchema = z.object({
  destination_url: webUrlSchema,
  slug: allowBlank(slugSchema),
  title: allowBlank(createTextSchema(200)),
})
