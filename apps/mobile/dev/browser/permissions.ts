/** To preview a denial, run `sessionStorage.setItem("permission:photos", "denied")`. */
export function isPermissionDenied(name: "photos" | "camera"): boolean {
  return sessionStorage.getItem(`permission:${name}`) === "denied"
}
