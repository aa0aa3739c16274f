import { type ExpandedTags, load } from "exifreader"

import { formatByteCount } from "../byte-count"
import type { InputImage } from "../fields"
import { InputError } from "../input-error"
import { createRows, createTableResult, type ResultBlock, type ToolResult } from "../result"

const NO_LOCATION_NOTE =
  "No location was found. The system may have removed it when you picked the photo, as Android does, so the original may still have one."

export async function readExif({ image }: { image: InputImage }): Promise<ToolResult> {
  const { exif = {}, gps = {}, file, pngFile } = parseTags(await image.readBytes())
  const width = (file ?? pngFile)?.["Image Width"]?.value ?? exif.PixelXDimension?.value
  const height = (file ?? pngFile)?.["Image Height"]?.value ?? exif.PixelYDimension?.value
  // Android's picker overwrites the coordinates with zeros.
  const hasLocation = Boolean(gps.Latitude || gps.Longitude)

  const sections = {
    Photo: createRows({
      Taken: exif.DateTimeOriginal?.description.replace(/^(\d{4}):(\d\d):/, "$1-$2-"),
      "Time zone": exif.OffsetTimeOriginal?.description,
      Dimensions: width && height ? `${width} × ${height}` : undefined,
      "File size": formatByteCount(image.byteCount),
      Orientation: exif.Orientation?.description,
      Description: exif.ImageDescription?.description,
      Author: exif.Artist?.description,
      Copyright: exif.Copyright?.description,
      Software: exif.Software?.description,
    }),
    Camera: createRows({
      Make: exif.Make?.description,
      Model: exif.Model?.description,
      Lens: exif.LensModel?.description,
      "Serial number": exif.BodySerialNumber?.description,
      Exposure: exif.ExposureTime && `${exif.ExposureTime.description} s`,
      Aperture: exif.FNumber?.description,
      ISO: exif.ISOSpeedRatings?.description.toString(),
      "Focal length": exif.FocalLength?.description,
      Flash: exif.Flash?.description,
      "White balance": exif.WhiteBalance?.description,
    }),
    Location: hasLocation
      ? createRows({
          Coordinates: `${gps.Latitude?.toFixed(6)}, ${gps.Longitude?.toFixed(6)}`,
          Altitude: gps.Altitude ? `${Math.round(gps.Altitude)} m` : undefined,
        })
      : [],
  }
  const blocks = Object.entries(sections)
    .filter(([, rows]) => rows.length > 0)
    .map(([title, rows]): ResultBlock => ({ kind: "table", title, rows }))
  if (!hasLocation) blocks.push({ kind: "note", message: NO_LOCATION_NOTE })
  return createTableResult(blocks)
}

function parseTags(bytes: Uint8Array): ExpandedTags {
  try {
    // XMP needs a DOMParser, which Hermes lacks.
    return load(bytes, { expanded: true, excludeTags: { xmp: true } })
  } catch {
    throw new InputError("image", "This photo can’t be read. Try a JPEG, HEIC, PNG or WebP")
  }
}
