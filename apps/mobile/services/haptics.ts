import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics"

export type Haptics = { play: (kind: "selection" | "success" | "error") => void }

export const haptics: Haptics = {
  play(kind) {
    if (kind === "selection") void selectionAsync()
    else if (kind === "success") void notificationAsync(NotificationFeedbackType.Success)
    else void notificationAsync(NotificationFeedbackType.Error)
  },
}
