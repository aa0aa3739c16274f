import type { LucideIcon } from "lucide-react-native"
import type { ReactElement, ReactNode } from "react"
import { useFormState } from "react-hook-form"

import { ListRow } from "@/components/ui/list"
import { Sheet } from "@/components/ui/sheet"
import type { LinkFormValues } from "@/lib/schemas/link-form"

import type { LinkOptionProps } from "./form-types"

// A longer summary goes under the label, where it is not cut.
const MAX_INLINE_SUMMARY_LENGTH = 10

type OptionRowProps = LinkOptionProps & {
  icon: LucideIcon
  label: string
  summary: string
  /** Shown under the label. */
  note?: string
  /** The fields in the sheet. They are validated when it closes, and mark the row if invalid. */
  fieldNames?: (keyof LinkFormValues)[]
  children: ReactNode
}

/** A row of the editor's options, with the sheet that edits it. */
export function OptionRow({
  form,
  isOpen,
  onOpen,
  onClose,
  label,
  summary,
  icon,
  note,
  fieldNames = [],
  children,
}: OptionRowProps): ReactElement {
  const { errors } = useFormState({ control: form.control, name: fieldNames })
  const hasError = fieldNames.some((name) => errors[name])
  const isSummaryShort = summary.length <= MAX_INLINE_SUMMARY_LENGTH
  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={isSummaryShort ? summary : undefined}
        description={[!isSummaryShort && summary, note].filter(Boolean).join("\n")}
        error={hasError ? "Something here needs fixing" : undefined}
        onPress={onOpen}
      />
      <Sheet
        title={label}
        isOpen={isOpen}
        onClose={() => {
          onClose()
          if (fieldNames.length > 0) void form.trigger(fieldNames)
        }}
      >
        {children}
      </Sheet>
    </>
  )
}
