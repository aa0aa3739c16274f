import { createInputImage, runLocalTool } from "@/testing/run-tool"

import { SAMPLE_PHOTO } from "../sample-photo"

const EXIF_MARKER = 0xe1

test("a photo without a location says that the system may have removed it", async () => {
  const bytes = await SAMPLE_PHOTO.readBytes()
  // Readers skip a segment with this other application marker.
  bytes[bytes.indexOf(EXIF_MARKER)] = 0xe5

  const { blocks } = await runLocalTool("exif", { image: createInputImage(bytes) })

  expect(blocks.at(-1)).toEqual({
    kind: "note",
    message: expect.stringContaining("may have removed"),
  })
})
