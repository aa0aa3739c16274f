import Blend from "lucide-react-native/icons/blend"
import PaintBucket from "lucide-react-native/icons/paint-bucket"
import Palette from "lucide-react-native/icons/palette"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { type ReactElement, useState } from "react"
import { useWatch } from "react-hook-form"
import { View } from "react-native"

import { Banner } from "@/components/ui/banner"
import { ColorRow, ColorSwatch } from "@/components/ui/color-picker"
import { GradientSlider } from "@/components/ui/gradient-slider"
import { ListGroup, ListRow, SwitchRow } from "@/components/ui/list"
import { OptionSheet } from "@/components/ui/option-sheet"
import { Sheet } from "@/components/ui/sheet"
import { FieldLabel } from "@/components/ui/text-field"
import { useQrForm } from "@/hooks/use-qr-form"
import { COLOR_PRESETS, DEFAULT_GRADIENT_ANGLE, SAMPLE_TEXT } from "@/lib/qr/design"
import { getDesign, type QrFormValues } from "@/lib/qr/form"
import { getColorWarning } from "@/lib/qr/scan-check"

import { QrSymbol } from "./qr-image"

const DEFAULT_END_COLOR = "#1E3A8A"
const SAMPLE_SIZE = 96

const ERROR_CORRECTION_OPTIONS = [
  { value: "L", label: "Low (L)", description: "Simplest code. Survives 7% damage." },
  { value: "M", label: "Medium (M)", description: "Right for most uses. Survives 15%." },
  { value: "Q", label: "Quartile (Q)", description: "For outdoor signs. Survives 25%." },
  { value: "H", label: "High (H)", description: "Densest code. Survives 30%." },
] as const

export function ColorPanel(): ReactElement {
  const { control, changeValues } = useQrForm()
  const [fg, fg2, bg] = useWatch({ control, name: ["fg", "fg2", "bg"] })
  return (
    <>
      <View role="radiogroup" aria-label="Colour presets" className="flex-row justify-between">
        {COLOR_PRESETS.map(({ name, ...preset }) => (
          <ColorSwatch
            key={name}
            label={name}
            color={preset.fg}
            endColor={preset.fg2}
            isSelected={preset.fg === fg && preset.fg2 === fg2}
            onPress={() =>
              changeValues({
                ...preset,
                gradient_angle: preset.fg2 ? DEFAULT_GRADIENT_ANGLE : null,
              })
            }
          />
        ))}
      </View>
      <ListGroup>
        <ColorRow
          label="Code colour"
          icon={Palette}
          value={fg}
          onChange={(color) => changeValues({ fg: color })}
        >
          <ColorSample />
        </ColorRow>
        <GradientRow />
        <ColorRow
          label="Background"
          icon={PaintBucket}
          value={bg}
          onChange={(color) => changeValues({ bg: color })}
        >
          <ColorSample />
        </ColorRow>
        <ErrorCorrectionRow />
      </ListGroup>
    </>
  )
}

export function ErrorCorrectionRow(): ReactElement {
  const { control, changeValues } = useQrForm()
  const [ecc, logo] = useWatch({ control, name: ["ecc", "logo"] })
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        label="Error correction"
        icon={ShieldCheck}
        value={logo ? "H, for the logo" : ecc}
        onPress={logo ? undefined : () => setIsOpen(true)}
      />
      <OptionSheet
        title="Error correction"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        options={ERROR_CORRECTION_OPTIONS}
        value={ecc}
        onChange={(level) => changeValues({ ecc: level })}
      />
    </>
  )
}

function GradientRow(): ReactElement {
  const { control, changeValues } = useQrForm()
  const [fg, fg2, storedAngle] = useWatch({ control, name: ["fg", "fg2", "gradient_angle"] })
  const [isOpen, setIsOpen] = useState(false)
  const angle = storedAngle ?? DEFAULT_GRADIENT_ANGLE
  return (
    <>
      <ListRow
        label="Gradient"
        icon={Blend}
        value={fg2 ? `${angle}°` : "Off"}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title="Gradient" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ColorSample />
        <ListGroup>
          <SwitchRow
            label="Blend two colours"
            value={fg2 !== null}
            onValueChange={(isOn) =>
              changeValues({
                fg2: isOn ? DEFAULT_END_COLOR : null,
                gradient_angle: isOn ? angle : null,
              })
            }
          />
          {fg2 !== null && (
            <ColorRow
              label="Second colour"
              value={fg2}
              onChange={(color) => changeValues({ fg2: color })}
            >
              <ColorSample />
            </ColorRow>
          )}
        </ListGroup>
        {fg2 !== null && (
          <View>
            <FieldLabel>{`Angle: ${angle}°`}</FieldLabel>
            <GradientSlider
              label="Angle"
              value={angle}
              max={360}
              trackColors={[fg, fg2]}
              thumbColor={fg}
              onChange={(degrees) => changeValues({ gradient_angle: degrees })}
            />
          </View>
        )}
      </Sheet>
    </>
  )
}

/** A sheet covers the editor's preview, so it shows the colours on a small code of its own. */
function ColorSample(): ReactElement {
  const design = getDesign(useWatch({ control: useQrForm().control }) as QrFormValues)
  const warning = getColorWarning(design)
  return (
    <View className="flex-row items-center justify-center gap-3">
      <View aria-hidden className="overflow-hidden rounded-lg border border-border">
        <QrSymbol artwork={{ ...design, text: SAMPLE_TEXT }} size={SAMPLE_SIZE} />
      </View>
      {warning && <Banner icon={TriangleAlert} message={warning} className="flex-1" />}
    </View>
  )
}
