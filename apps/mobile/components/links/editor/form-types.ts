import type { UseFormReturn } from "react-hook-form"

import type { LinkFormOutput, LinkFormValues } from "@/lib/schemas/link-form"

export type LinkFormApi = UseFormReturn<LinkFormValues, unknown, LinkFormOutput>
export type LinkFieldsProps = { form: LinkFormApi }
export type LinkOptionProps = LinkFieldsProps & {
  isOpen: boolean
  onOpen: () => void
  onClose: () => void
}
