import type { LucideIcon } from "lucide-react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react"
import { Pressable, Switch, View } from "react-native"

import { useServices } from "@/hooks/use-services"
import { useThemeColor } from "@/hooks/use-theme-color"
import { mergeClassNames } from "@/lib/class-names"

import { Button } from "./button"
import { Icon } from "./icon"
import { Text } from "./text"

type SectionProps = {
  title: string
  action?: { label: string; onPress: () => void }
  /** Replaces `action`, for icon buttons. */
  trailing?: ReactNode
  children: ReactNode
}

export function Section({ title, action, trailing, children }: SectionProps): ReactElement {
  return (
    <View>
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <Text role="heading" variant="title" className="shrink tabular-nums">
          {title}
        </Text>
        {action ? <Button variant="link" size="small" className="-mr-3" {...action} /> : trailing}
      </View>
      {children}
    </View>
  )
}

/** A card of rows, with a separator between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="overflow-hidden rounded-2xl bg-surface">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View className="mx-4 h-px bg-border" />}
          {child}
        </Fragment>
      ))}
    </View>
  )
}

export function IconTile({ icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View className="size-10 items-center justify-center rounded-lg bg-surface-raised">
      <Icon icon={icon} />
    </View>
  )
}

type ListRowProps = {
  label: string
  /** Cuts a longer label. */
  labelLineCount?: number
  description?: string
  value?: string
  error?: string
  icon?: LucideIcon
  /** Replaces `icon`. */
  leading?: ReactNode
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode
  isDestructive?: boolean
  isSelected?: boolean
  disabled?: boolean
  onPress?: () => void
}

export function ListRow({
  label,
  labelLineCount,
  description,
  value,
  error,
  icon,
  leading,
  trailing,
  isDestructive = false,
  isSelected,
  disabled = false,
  onPress,
}: ListRowProps): ReactElement {
  const className = mergeClassNames(
    "min-h-13 flex-row items-center gap-3 px-4 py-2.5",
    disabled && "opacity-40",
  )
  const content = (
    <>
      {icon ? (
        <Icon icon={icon} color={isDestructive ? "destructive" : "muted-foreground"} />
      ) : (
        leading
      )}
      <View className="min-w-[40%] flex-1">
        <Text
          variant="label"
          numberOfLines={labelLineCount}
          className={isDestructive ? "text-destructive" : undefined}
        >
          {label}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
        {error ? (
          <Text variant="caption" className="text-destructive">
            {error}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="caption" numberOfLines={2} className="max-w-[45%] shrink text-right">
          {value}
        </Text>
      ) : null}
      {trailing === undefined && onPress ? (
        <Icon icon={ChevronRight} size={18} color="muted-foreground" />
      ) : (
        trailing
      )}
    </>
  )
  if (!onPress) return <View className={className}>{content}</View>
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      disabled={disabled}
      className={mergeClassNames(className, "active:bg-surface-raised")}
      onPress={onPress}
    >
      {content}
    </Pressable>
  )
}

type SwitchRowProps = Pick<ListRowProps, "label" | "description" | "icon" | "disabled"> & {
  value: boolean
  onValueChange: (value: boolean) => void
}

export function SwitchRow({ value, onValueChange, ...row }: SwitchRowProps): ReactElement {
  const { haptics } = useServices()
  const trackColor = { true: useThemeColor("switch"), false: useThemeColor("switch-off") }
  const thumbColor = useThemeColor("white")
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          // Unlike `View`, the native switch does not read `aria-label`.
          accessibilityLabel={row.label}
          value={value}
          disabled={row.disabled}
          trackColor={trackColor}
          thumbColor={thumbColor}
          onValueChange={(isOn) => {
            haptics.play("selection")
            onValueChange(isOn)
          }}
        />
      }
    />
  )
}
