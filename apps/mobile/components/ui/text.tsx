import { cva, type VariantProps } from "class-variance-authority"
import type { ReactElement } from "react"
import { Text as NativeText, type TextProps, type TextStyle } from "react-native"

import { mergeClassNames } from "@/lib/class-names"

const textVariants = cva("text-foreground", {
  variants: {
    variant: {
      figure: "font-bold text-4xl tracking-tight tabular-nums",
      headline: "font-semibold text-xl",
      title: "font-semibold text-lg",
      label: "font-medium text-base",
      body: "font-normal text-base",
      muted: "font-normal text-base text-muted-foreground",
      caption: "font-normal text-sm text-muted-foreground",
      code: "font-mono text-sm",
    },
  },
  defaultVariants: { variant: "body" },
})

// Ligatures would redraw sequences such as "://" and "!=" in passwords and addresses.
const CODE_STYLE: TextStyle = { fontVariant: ["no-contextual"] }

export function Text({
  variant,
  className,
  style,
  ...props
}: TextProps & VariantProps<typeof textVariants>): ReactElement {
  return (
    <NativeText
      className={mergeClassNames(textVariants({ variant }), className)}
      style={[variant === "code" && CODE_STYLE, style]}
      {...props}
    />
  )
}
