import UPNG from "upng-js"

import { drawQrPng } from "@/dev/fakes/imaging"

import { decodePng } from "./decode"

test.each(["hi", "Чай 茶 🙂"])("%j on a transparent background is decoded", (text) => {
  expect(decodePng(drawQrPng(text))).toBe(text)
})

test("an image without a code gives null", () => {
  const png = UPNG.encode([new Uint8Array(64 * 64 * 4).fill(255).buffer], 64, 64, 0)

  expect(decodePng(new Uint8Array(png))).toBeNull()
})
