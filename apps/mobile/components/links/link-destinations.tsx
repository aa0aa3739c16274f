import ArrowUpRight from "lucide-react-native/icons/arrow-up-right"
import CalendarX from "lucide-react-native/icons/calendar-x"
import Split from "lucide-react-native/icons/split"
import Users from "lucide-react-native/icons/users"
import { type ReactElement, useState } from "react"

import { Icon } from "@/components/ui/icon"
import { ListGroup, ListRow, Section } from "@/components/ui/list"
import { Sheet } from "@/components/ui/sheet"
import type { Link } from "@/hooks/use-links"
import { useServices } from "@/hooks/use-services"
import { useToast } from "@/hooks/use-toast"
import { formatUrl } from "@/lib/format"
import { getPercentages } from "@/lib/links/rotation"
import { describeCondition } from "@/lib/links/rules"

import { RULE_KINDS } from "./rule-kinds"
import { VisitSimulator } from "./visit-simulator"

const MAX_SHOWN_URL_LENGTH = 64

/** Every address that a link leads to, in the order of the redirect decision. */
export function LinkDestinations({ link }: { link: Link }): ReactElement {
  const { browser } = useServices()
  const { showError } = useToast()
  const [isSimulatorOpen, setIsSimulatorOpen] = useState(false)
  return (
    <Section
      title="Where visitors go"
      action={{ label: "Try it", onPress: () => setIsSimulatorOpen(true) }}
    >
      <ListGroup>
        {listDestinations(link).map(({ url, ...row }, index) => (
          <ListRow
            key={index}
            {...row}
            description={abbreviateUrl(url)}
            trailing={<Icon icon={ArrowUpRight} size={18} color="muted-foreground" />}
            onPress={() => browser.openInApp(url).catch(showError)}
          />
        ))}
      </ListGroup>
      <Sheet title="Try it" isOpen={isSimulatorOpen} onClose={() => setIsSimulatorOpen(false)}>
        <VisitSimulator link={link} />
      </Sheet>
    </Section>
  )
}

function listDestinations({ rules, rotation, destination_url, fallback_url }: Link) {
  const audience = rules.length > 0 ? "Everyone else" : "Everyone"
  const percentages = getPercentages(rotation.map(({ weight }) => weight))
  const variants = rotation.map(({ url }, index) => ({
    url,
    icon: Split,
    label: `${percentages[index]}% of ${audience.toLowerCase()}`,
  }))
  return [
    ...rules.map((rule) => ({
      url: rule.url,
      icon: RULE_KINDS[rule.kind].icon,
      label: describeCondition(rule),
    })),
    ...(variants.length > 0 ? variants : [{ url: destination_url, icon: Users, label: audience }]),
    ...(fallback_url ? [{ url: fallback_url, icon: CalendarX, label: "After it expires" }] : []),
  ]
}

function abbreviateUrl(url: string): string {
  const text = formatUrl(url)
  return text.length > MAX_SHOWN_URL_LENGTH ? `${text.slice(0, MAX_SHOWN_URL_LENGTH)}…` : text
}
