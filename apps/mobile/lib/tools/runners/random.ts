import type { ToolContext } from "../tool"

const UINT32_RANGE = 2 ** 32
// Each request for bytes is a native call, and Web Crypto caps one at 65,536 bytes.
const BUFFER_BYTE_COUNT = 1024

type RandomSource = {
  /** Uniform in [0, 1). */
  getFraction: () => number
  /** Uniform in [0, `count`). */
  getIndex: (count: number) => number
}

export function createRandomSource(getRandomBytes: ToolContext["getRandomBytes"]): RandomSource {
  let buffer: DataView = new DataView(new ArrayBuffer(0))
  let offset = 0

  function getUint32(): number {
    if (offset === buffer.byteLength) {
      const bytes = getRandomBytes(BUFFER_BYTE_COUNT)
      buffer = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
      offset = 0
    }
    offset += 4
    return buffer.getUint32(offset - 4)
  }

  function getIndex(count: number): number {
    // Values past the last whole multiple of `count` would favour the low indexes.
    const limit = UINT32_RANGE - (UINT32_RANGE % count)
    let value = getUint32()
    while (value >= limit) value = getUint32()
    return value % count
  }

  return { getFraction: () => getUint32() / UINT32_RANGE, getIndex }
}
