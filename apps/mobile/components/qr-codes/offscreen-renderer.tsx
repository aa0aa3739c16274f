import { type ReactElement, useCallback, useEffect, useRef, useState } from "react"
import { PixelRatio, View } from "react-native"

import type { RenderPng } from "@/hooks/use-scan-check"
import { useServices } from "@/hooks/use-services"
import type { QrArtwork } from "@/lib/qr/design"

import { QrImage } from "./qr-image"

const OFFSCREEN_OFFSET = -10_000
// React commits before the native views are laid out and drawn.
const DRAW_DELAY_MILLISECONDS = 60
const LOGO_TIMEOUT_MILLISECONDS = 15_000

type RenderJob = {
  id: number
  artwork: QrArtwork
  size: number
  resolve: (png: Uint8Array) => void
  reject: (error: unknown) => void
}

/** Draws codes outside the screen at any resolution. The caller must render `offscreenViews`. */
export function useOffscreenRenderer(): { renderPng: RenderPng; offscreenViews: ReactElement[] } {
  const [jobs, setJobs] = useState<RenderJob[]>([])
  const jobCount = useRef(0)
  const renderPng: RenderPng = useCallback((artwork, codePixelCount) => {
    const id = ++jobCount.current
    const size = codePixelCount / PixelRatio.get()
    return new Promise<Uint8Array>((resolve, reject) =>
      setJobs((previous) => [...previous, { id, artwork, size, resolve, reject }]),
    ).finally(() => setJobs((previous) => previous.filter((job) => job.id !== id)))
  }, [])
  return { renderPng, offscreenViews: jobs.map((job) => <OffscreenView key={job.id} job={job} />) }
}

function OffscreenView({ job }: { job: RenderJob }): ReactElement {
  const { imaging } = useServices()
  const view = useRef<View>(null)
  const [isLogoPending, setIsLogoPending] = useState(job.artwork.logo_url !== null)

  useEffect(() => {
    const timer = isLogoPending
      ? setTimeout(
          () => job.reject(new Error(`logo_url did not load in ${LOGO_TIMEOUT_MILLISECONDS} ms`)),
          LOGO_TIMEOUT_MILLISECONDS,
        )
      : setTimeout(
          () => imaging.captureView(view.current!).then(job.resolve, job.reject),
          DRAW_DELAY_MILLISECONDS,
        )
    return () => clearTimeout(timer)
  }, [imaging, isLogoPending, job])

  return (
    <View
      ref={view}
      aria-hidden
      collapsable={false}
      style={{ position: "absolute", top: OFFSCREEN_OFFSET, left: 0 }}
    >
      <QrImage
        artwork={job.artwork}
        size={job.size}
        logoEvents={{
          onDisplay: () => setIsLogoPending(false),
          onError: ({ error }) => job.reject(new Error(`logo_url did not load: ${error}`)),
        }}
      />
    </View>
  )
}
