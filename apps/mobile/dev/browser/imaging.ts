import { captureRef } from "react-native-view-shot"

import { type Imaging, saveResizedPng } from "@/services/imaging"

async function readBytes(uri: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer())
}

let gradientCount = 0

/** react-native-qrcode-svg gives every gradient the id "grad", and a page has one id namespace. */
function renameGradients(): void {
  for (const path of document.querySelectorAll('path[stroke="url(#grad)"]')) {
    const gradient = path.closest("svg")!.querySelector("linearGradient")!
    gradient.id = `grad-${++gradientCount}`
    path.setAttribute("stroke", `url(#${gradient.id})`)
  }
}

new MutationObserver(renameGradients).observe(document.body, {
  subtree: true,
  childList: true,
  attributeFilter: ["stroke"],
})

// The capture finds a font's baseline with an image in the body, which Tailwind makes a block.
document.head.insertAdjacentHTML("beforeend", "<style>body > div > img { display: inline }</style>")

export const browserImaging: Imaging = {
  captureView: async (view) => readBytes(await captureRef(view, { result: "data-uri" })),
  resizeToPng: async (uri, size) => readBytes(await saveResizedPng(uri, size)),
}
