import { z } from "zod"

export const CODE_LENGTH = 6

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, "Enter a valid email address"),
})
