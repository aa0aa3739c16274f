import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet"
import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/button"
import { IconTile } from "@/components/ui/list"
import { ProgressBar } from "@/components/ui/progress-bar"
import { Text } from "@/components/ui/text"

type FileCardProps = {
  name: string
  caption: string
  /** Omit it while the file cannot be removed. */
  onRemove?: () => void
  children?: ReactNode
}

export function FileCard({ name, caption, onRemove, children }: FileCardProps): ReactElement {
  return (
    <View className="gap-3 rounded-2xl bg-surface p-4">
      <View className="flex-row items-center gap-3">
        <IconTile icon={FileSpreadsheet} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
          <Text variant="caption">{caption}</Text>
        </View>
        {onRemove && (
          <IconButton
            label="Remove file"
            icon={X}
            size={20}
            color="muted-foreground"
            className="-my-1 -mr-2"
            onPress={onRemove}
          />
        )}
      </View>
      {children}
    </View>
  )
}

type ImportProgressProps = {
  uploadProgress: number
  /** What the server does once it has the whole file. */
  processingLabel: string
}

export function ImportProgress({
  uploadProgress,
  processingLabel,
}: ImportProgressProps): ReactElement {
  const isUploaded = uploadProgress >= 1
  const label = isUploaded ? processingLabel : `Uploading… ${Math.round(uploadProgress * 100)}%`
  return (
    <View>
      <Text variant="caption" className="tabular-nums">
        {label}
      </Text>
      <ProgressBar label={label} progress={isUploaded ? null : uploadProgress} />
    </View>
  )
}
