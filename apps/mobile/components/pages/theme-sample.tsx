// Native sketches of a theme. The exact rendering is the server's, in the preview.
import { Image } from "expo-image"
import { LinearGradient } from "expo-linear-gradient"
import type { ReactElement, ReactNode } from "react"
import { Text as NativeText, View, type ViewStyle } from "react-native"

import { usePageFont } from "@/hooks/use-page-font"
import { getButtonLabelColor, getGradientPoints, getInitials } from "@/lib/pages/theme"
import type { PageTheme } from "@/lib/pages/theme-presets"

// Fractions of a button's height.
const CORNER_RADII = { square: 0.04, rounded: 0.25, pill: 0.5 }
const SOFT_BUTTON_ALPHA = "29"

function ThemeBackground({
  theme,
  style,
  children,
}: {
  theme: PageTheme
  style: ViewStyle
  children: ReactNode
}): ReactElement {
  return (
    <LinearGradient
      colors={[theme.bg, theme.bg2 ?? theme.bg]}
      {...getGradientPoints(theme.gradient_angle)}
      style={[{ alignItems: "center", justifyContent: "center" }, style]}
    >
      {children}
    </LinearGradient>
  )
}

type ThemeTextProps = { theme: PageTheme; size: number; color?: string; children: string }

function ThemeText({ theme, size, color, children }: ThemeTextProps): ReactElement {
  return (
    <NativeText
      numberOfLines={1}
      allowFontScaling={false}
      style={{
        fontFamily: usePageFont(theme.font),
        fontSize: size,
        lineHeight: size * 1.35,
        color: color ?? theme.text,
        maxWidth: "100%",
      }}
    >
      {children}
    </NativeText>
  )
}

type ThemeButtonProps = { theme: PageTheme; height: number; label?: string }

function ThemeButton({ theme, height, label }: ThemeButtonProps): ReactElement {
  const lineWidth = height > 24 ? 2 : 1
  const styles: Record<PageTheme["button_style"], ViewStyle> = {
    solid: { backgroundColor: theme.button },
    outline: { borderWidth: lineWidth, borderColor: theme.button },
    soft: { backgroundColor: theme.button + SOFT_BUTTON_ALPHA },
    shadow: {
      backgroundColor: theme.button,
      borderWidth: lineWidth,
      borderColor: theme.text,
      boxShadow: `${lineWidth * 2}px ${lineWidth * 2}px 0px ${theme.text}`,
    },
  }
  const borderRadius = height * CORNER_RADII[theme.button_shape]
  return (
    <View
      className="items-center justify-center self-stretch px-3"
      style={[{ height, borderRadius }, styles[theme.button_style]]}
    >
      {label ? (
        <ThemeText theme={{ ...theme, font: "inter" }} size={14} color={getButtonLabelColor(theme)}>
          {label}
        </ThemeText>
      ) : null}
    </View>
  )
}

/** A miniature page: a sample of the font above two buttons. */
export function ThemeThumbnail({ theme }: { theme: PageTheme }): ReactElement {
  return (
    <View aria-hidden className="overflow-hidden rounded-lg border border-border">
      <ThemeBackground theme={theme} style={{ width: 76, height: 100, padding: 10, gap: 6 }}>
        <ThemeText theme={theme} size={24}>
          Aa
        </ThemeText>
        <ThemeButton theme={theme} height={14} />
        <ThemeButton theme={theme} height={14} />
      </ThemeBackground>
    </View>
  )
}

/** The page's title and one button, in its theme. */
export function ThemeSample({ theme, title }: { theme: PageTheme; title: string }): ReactElement {
  return (
    <View aria-hidden className="overflow-hidden rounded-2xl border border-border">
      <ThemeBackground
        theme={theme}
        style={{ paddingVertical: 18, paddingHorizontal: 32, gap: 10 }}
      >
        <ThemeText theme={theme} size={26}>
          {title}
        </ThemeText>
        <ThemeButton theme={theme} height={44} label="Link button" />
      </ThemeBackground>
    </View>
  )
}

type PageAvatarProps = { theme: PageTheme; title: string; url: string | null; size: number }

/** The page's photo, or else its initials in its theme. */
export function PageAvatar({ theme, title, url, size }: PageAvatarProps): ReactElement {
  const dimensions = { width: size, height: size }
  const initialsColor = getButtonLabelColor({ ...theme, button_style: "solid" })
  return (
    <View aria-hidden className="overflow-hidden rounded-full border border-border">
      {url ? (
        <Image source={url} recyclingKey={url} style={dimensions} />
      ) : (
        <View
          className="items-center justify-center"
          style={[dimensions, { backgroundColor: theme.button }]}
        >
          <ThemeText theme={theme} size={size * 0.38} color={initialsColor}>
            {getInitials(title)}
          </ThemeText>
        </View>
      )}
    </View>
  )
}
