import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query"
import { useEffect } from "react"

import type { SpeechOptions, Voice } from "@/services/speech"

import { useServices } from "./use-services"

type SpeechPlayback = {
  isSpeaking: boolean
  hasFailed: boolean
  play: () => void
  stop: () => void
}

export function useVoices(): UseQueryResult<Voice[]> {
  const { speech } = useServices()
  return useQuery({ queryKey: ["voices"], queryFn: speech.listVoices, networkMode: "always" })
}

/** Starts speaking on mount, and stops on unmount. */
export function useSpeechPlayback(text: string, options: SpeechOptions): SpeechPlayback {
  const { speech } = useServices()
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => speech.speak(text, options),
  })

  useEffect(() => {
    mutate()
    return () => void speech.stop()
  }, [mutate, speech])

  return { isSpeaking: isPending, hasFailed: isError, play: () => mutate(), stop: speech.stop }
}
