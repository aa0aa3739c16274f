import { cva } from "class-variance-authority"
import type { LucideIcon } from "lucide-react-native"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement, ReactNode } from "react"
import { ActivityIndicator, Pressable, type PressableProps } from "react-native"

import { type ColorToken, useThemeColor } from "@/hooks/use-theme-color"
import { mergeClassNames } from "@/lib/class-names"

import { Icon } from "./icon"
import { Text } from "./text"

const CONTENT_COLORS = {
  primary: "primary-foreground",
  secondary: "foreground",
  raised: "foreground",
  destructive: "background",
  link: "accent",
} satisfies Record<string, ColorToken>

const buttonVariants = cva(
  "flex-row items-center justify-center gap-2 rounded-xl active:scale-[0.98] active:opacity-80",
  {
    variants: {
      variant: {
        primary: "bg-primary",
        secondary: "bg-surface",
        // For a button on a surface.
        raised: "bg-surface-raised",
        destructive: "bg-destructive",
        link: "",
      },
      size: { large: "min-h-13 px-5 py-2", small: "min-h-11 px-3 py-1" },
    },
  },
)

type ButtonProps = Omit<PressableProps, "children"> & {
  label: string
  icon?: LucideIcon
  /** Replaces `icon`. */
  leading?: ReactNode
  variant?: keyof typeof CONTENT_COLORS
  size?: "large" | "small"
  isLoading?: boolean
}

export function Button({
  label,
  icon,
  leading,
  variant = "primary",
  size = "large",
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const color = useThemeColor(CONTENT_COLORS[variant])
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={mergeClassNames(
        buttonVariants({ variant, size }),
        disabled ? "opacity-40" : null,
        className,
      )}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={color} />
      ) : (
        (leading ?? (icon && <Icon icon={icon} size={18} color={CONTENT_COLORS[variant]} />))
      )}
      <Text
        className={mergeClassNames(
          "shrink text-center",
          variant === "link" ? "font-medium" : "font-semibold",
        )}
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  )
}

type IconButtonProps = Omit<PressableProps, "children"> & {
  label: string
  icon: LucideIcon
  color?: ColorToken
  size?: number
}

export function IconButton({
  label,
  icon,
  color,
  size = 22,
  className,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClassNames(
        "size-11 items-center justify-center rounded-full active:opacity-50",
        props.disabled ? "opacity-40" : null,
        className,
      )}
      {...props}
    >
      <Icon icon={icon} size={size} color={color} />
    </Pressable>
  )
}

export function FloatingCreateButton(
  props: Pick<IconButtonProps, "label" | "onPress">,
): ReactElement {
  return (
    <IconButton
      icon={Plus}
      size={26}
      color="primary-foreground"
      className="absolute right-4 bottom-4 size-14 bg-primary shadow-lg active:scale-95 active:opacity-90"
      {...props}
    />
  )
}
