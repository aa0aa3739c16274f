import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column"
import { type ReactElement, useState } from "react"
import { useWatch } from "react-hook-form"

import { ListGroup, SwitchRow } from "@/components/ui/list"
import { FormTextField, URL_INPUT_PROPS } from "@/components/ui/text-field"
import { useIsOnline } from "@/hooks/use-connectivity"
import { useCreateLink } from "@/hooks/use-links"
import { useQrForm } from "@/hooks/use-qr-form"
import { useToast } from "@/hooks/use-toast"
import { formatUrl } from "@/lib/format"
import type { QrLink } from "@/lib/qr/form"
import { getScanUrl } from "@/lib/qr/scan-url"
import { webUrlSchema } from "@/lib/schemas/fields"

import { PayloadField } from "./template-fields"

export function UrlFields(): ReactElement {
  const { control, getValues, setValue, trigger, changeValues } = useQrForm()
  const isOnline = useIsOnline()
  const { showSuccess, showError } = useToast()
  const createLink = useCreateLink()
  const link = useWatch({ control, name: "link" })
  // Switching tracking off and on again uses the same link, instead of creating a second one.
  const [detachedLink, setDetachedLink] = useState<QrLink | null>(null)

  function changeLink(nextLink: QrLink | null, destinationUrl: string): void {
    changeValues({ link: nextLink, destination_url: destinationUrl })
    const encodedUrl = nextLink ? getScanUrl(nextLink.short_url) : destinationUrl
    setValue("payload.url", encodedUrl, { shouldDirty: true })
  }

  /** Creates the link now, so that the preview and every export already hold its address. */
  async function startTracking(): Promise<void> {
    if (!(await trigger("payload.url", { shouldFocus: true }))) return
    const destination_url = webUrlSchema.parse(getValues("payload.url"))
    if (detachedLink) return changeLink(detachedLink, destination_url)
    createLink.mutate(
      { destination_url, title: getValues("name") },
      {
        onSuccess: ({ id, short_url, destination_url: storedUrl }) => {
          changeLink({ id, short_url, destination_url: storedUrl }, storedUrl)
          showSuccess("Short link created")
        },
        onError: showError,
      },
    )
  }

  function stopTracking(): void {
    setDetachedLink(link)
    changeLink(null, getValues("destination_url"))
  }

  return (
    <>
      {link ? (
        <FormTextField
          {...URL_INPUT_PROPS}
          control={control}
          name="destination_url"
          label="Destination"
          hint="Changing it keeps the code the same."
        />
      ) : (
        <PayloadField
          {...URL_INPUT_PROPS}
          name="url"
          label="Web address"
          placeholder="example.org/menu"
        />
      )}
      <ListGroup>
        <SwitchRow
          icon={ChartNoAxesColumn}
          label="Trackable"
          description={
            link
              ? `Goes through ${formatUrl(link.short_url)}`
              : "Count scans, and change the address after printing"
          }
          value={link !== null || createLink.isPending}
          disabled={!isOnline || createLink.isPending}
          onValueChange={(isOn) => (isOn ? void startTracking() : stopTracking())}
        />
      </ListGroup>
    </>
  )
}
