import type { LucideIcon } from "lucide-react-native"
import Calendar from "lucide-react-native/icons/calendar"
import Contact from "lucide-react-native/icons/contact"
import Globe from "lucide-react-native/icons/globe"
import Mail from "lucide-react-native/icons/mail"
import MapPin from "lucide-react-native/icons/map-pin"
import MessageSquare from "lucide-react-native/icons/message-square"
import Phone from "lucide-react-native/icons/phone"
import Type from "lucide-react-native/icons/type"
import Wifi from "lucide-react-native/icons/wifi"

import type { QrTemplate } from "@/lib/qr/content"

export const TEMPLATES: Record<QrTemplate, { label: string; icon: LucideIcon }> = {
  url: { label: "Website", icon: Globe },
  wifi: { label: "Wi-Fi", icon: Wifi },
  vcard: { label: "Contact", icon: Contact },
  text: { label: "Text", icon: Type },
  event: { label: "Event", icon: Calendar },
  location: { label: "Location", icon: MapPin },
  email: { label: "Email", icon: Mail },
  sms: { label: "SMS", icon: MessageSquare },
  phone: { label: "Phone", icon: Phone },
}
