import type { LucideIcon } from "lucide-react-native"
import ArrowRight from "lucide-react-native/icons/arrow-right"
import Ban from "lucide-react-native/icons/ban"
import Dices from "lucide-react-native/icons/dices"
import EyeOff from "lucide-react-native/icons/eye-off"
import Lock from "lucide-react-native/icons/lock"
import { type ReactElement, useState } from "react"
import { View } from "react-native"

import { IconButton } from "@/components/ui/button"
import { DateTimeField } from "@/components/ui/date-time-field"
import { ErrorState, OfflineState } from "@/components/ui/empty-state"
import { Icon } from "@/components/ui/icon"
import { ListGroup, ListRow } from "@/components/ui/list"
import { OptionSheet } from "@/components/ui/option-sheet"
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { useIsOnline } from "@/hooks/use-connectivity"
import type { Link } from "@/hooks/use-links"
import { useVisitSimulation } from "@/hooks/use-visit-simulation"
import { mergeClassNames } from "@/lib/class-names"
import { getCountryName, getLanguageName } from "@/lib/countries-and-languages"
import { formatUrl } from "@/lib/format"
import { describeSimulation, type SimulationStep } from "@/lib/links/simulation"
import type { Schemas } from "@/services/api/types"

import { NamedCodeSheet } from "./named-code-sheet"
import { RULE_KINDS } from "./rule-kinds"

type Device = Pick<Schemas["SimulatedVisitor"], "device" | "os">

const DEVICES = [
  { label: "iPhone", value: { device: "phone", os: "ios" } },
  { label: "Android phone", value: { device: "phone", os: "android" } },
  { label: "Android tablet", value: { device: "tablet", os: "android" } },
  {
    label: "iPad",
    description: "In Chrome, or inside an app.",
    value: { device: "tablet", os: "ios" },
  },
  { label: "Computer", description: "Also Safari on an iPad.", value: { device: "desktop" } },
] as const

const STEP_ICONS: Partial<Record<SimulationStep["kind"], LucideIcon>> = {
  password: Lock,
  warning: EyeOff,
  redirect: ArrowRight,
}

/** Describes a visitor, and shows where the server would send them and why. */
export function VisitSimulator({ link }: { link: Link }): ReactElement {
  const [country, setCountry] = useState("US")
  const [language, setLanguage] = useState("en")
  const [device, setDevice] = useState<Device>(DEVICES[0].value)
  const [at, setAt] = useState<string | null>(null)
  const [openPicker, setOpenPicker] = useState<"country" | "language" | "device" | null>(null)
  const closePicker = () => setOpenPicker(null)
  return (
    <>
      <Text variant="muted">Pick a visitor and see where they land. Nothing is counted.</Text>
      <SimulationResult link={link} visitor={{ country, language, at, ...device }} />
      <ListGroup>
        <ListRow
          {...RULE_KINDS.country}
          value={getCountryName(country)}
          onPress={() => setOpenPicker("country")}
        />
        <ListRow
          {...RULE_KINDS.device}
          value={DEVICES.find((option) => option.value === device)?.label}
          onPress={() => setOpenPicker("device")}
        />
        <ListRow
          {...RULE_KINDS.language}
          value={getLanguageName(language)}
          onPress={() => setOpenPicker("language")}
        />
      </ListGroup>
      <DateTimeField
        label="Time of visit"
        placeholder="Now"
        value={at}
        onChange={setAt}
        getInitialDate={() => new Date()}
      />
      <NamedCodeSheet
        kind="country"
        isOpen={openPicker === "country"}
        onClose={closePicker}
        value={country}
        onChange={setCountry}
      />
      <NamedCodeSheet
        kind="language"
        isOpen={openPicker === "language"}
        onClose={closePicker}
        value={language}
        onChange={setLanguage}
      />
      <OptionSheet<Device>
        title="Device"
        options={DEVICES}
        isOpen={openPicker === "device"}
        onClose={closePicker}
        value={device}
        onChange={setDevice}
      />
    </>
  )
}

function SimulationResult({
  link,
  visitor,
}: {
  link: Link
  visitor: Schemas["SimulatedVisitor"]
}): ReactElement {
  const isOnline = useIsOnline()
  const { data, error, isFetching, refetch } = useVisitSimulation(link.id, visitor)
  if (!isOnline) return <OfflineState />
  if (error && !isFetching) return <ErrorState error={error} onRetry={() => refetch()} />
  if (!data) {
    return (
      <SkeletonGroup>
        <Skeleton className="h-24 rounded-2xl" />
      </SkeletonGroup>
    )
  }
  return (
    <View
      aria-live="polite"
      className={mergeClassNames(
        "min-h-24 flex-row items-center rounded-2xl p-4",
        data.redirect ? "bg-accent/10" : "bg-warning/10",
        isFetching && "opacity-60",
      )}
    >
      <View className="flex-1 gap-3">
        {describeSimulation(link, data).map(({ kind, target, reason }) => (
          <View key={kind} className="flex-row gap-3">
            <Icon icon={STEP_ICONS[kind] ?? Ban} color={data.redirect ? "accent" : "warning"} />
            <View className="flex-1 gap-0.5">
              <Text numberOfLines={3} className="font-semibold">
                {formatUrl(target)}
              </Text>
              <Text variant="caption">{reason}</Text>
            </View>
          </View>
        ))}
      </View>
      {data.redirect?.reason === "rotation" && (
        <IconButton
          label="Pick again"
          icon={Dices}
          color="accent"
          className="-mr-2"
          onPress={() => refetch()}
        />
      )}
    </View>
  )
}
