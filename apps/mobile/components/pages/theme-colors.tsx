import Blend from "lucide-react-native/icons/blend"
import MousePointerClick from "lucide-react-native/icons/mouse-pointer-click"
import MoveDownRight from "lucide-react-native/icons/move-down-right"
import PaintBucket from "lucide-react-native/icons/paint-bucket"
import Type from "lucide-react-native/icons/type"
import { type ReactElement, type ReactNode, useState } from "react"

import { ColorRow } from "@/components/ui/color-picker"
import { GradientSlider } from "@/components/ui/gradient-slider"
import { ListGroup, ListRow, SwitchRow } from "@/components/ui/list"
import { Sheet } from "@/components/ui/sheet"
import { suggestGradientEnd } from "@/lib/pages/theme"

import type { ThemeControlProps } from "./theme-pickers"

/** `sample` is repeated in each sheet, which covers the one on the screen. */
type ThemeColorsProps = ThemeControlProps & { sample: ReactNode }

export function ThemeColors({ theme, sample, onChange }: ThemeColorsProps): ReactElement {
  return (
    <ListGroup>
      <ColorRow
        label="Background"
        icon={PaintBucket}
        value={theme.bg}
        onChange={(bg) => onChange({ bg })}
      >
        {sample}
      </ColorRow>
      <SwitchRow
        label="Gradient"
        icon={Blend}
        value={theme.bg2 !== null}
        onValueChange={(isOn) => onChange({ bg2: isOn ? suggestGradientEnd(theme.bg) : null })}
      />
      {theme.bg2 !== null && (
        <ColorRow
          label="Fades to"
          icon={PaintBucket}
          value={theme.bg2}
          onChange={(bg2) => onChange({ bg2 })}
        >
          {sample}
        </ColorRow>
      )}
      {theme.bg2 !== null && <AngleRow theme={theme} sample={sample} onChange={onChange} />}
      <ColorRow label="Text" icon={Type} value={theme.text} onChange={(text) => onChange({ text })}>
        {sample}
      </ColorRow>
      <ColorRow
        label="Buttons"
        icon={MousePointerClick}
        value={theme.button}
        onChange={(button) => onChange({ button })}
      >
        {sample}
      </ColorRow>
    </ListGroup>
  )
}

function AngleRow({ theme, sample, onChange }: ThemeColorsProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        label="Direction"
        icon={MoveDownRight}
        value={`${theme.gradient_angle}°`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Direction" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {sample}
        <GradientSlider
          label="Angle"
          value={theme.gradient_angle}
          max={360}
          trackColors={[theme.bg, theme.bg2 ?? theme.bg]}
          thumbColor={theme.text}
          onChange={(gradient_angle) => onChange({ gradient_angle })}
        />
      </Sheet>
    </>
  )
}
