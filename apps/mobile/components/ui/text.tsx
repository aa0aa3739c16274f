import { cva, type VariantProps } from "class-variance-authority"
import type { ReactElement } from "react"
import { Text as NativeText, type TextProps } from "react-native"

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

/** Layouts hold at 200% text. iOS goes up to 357%, where a short word no longer fits a line. */
export const MAX_FONT_SCALE = 2

export function Text({
  variant,
  className,
  ...props
}: TextProps & VariantProps<typeof textVariants>): ReactElement {
  return (
    <NativeText
      className={mergeClassNames(textVariants({ variant }), className)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  )
}
