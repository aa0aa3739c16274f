// Each runner, with its libraries, is evaluated on first use instead of at start-up. These use
// `require` because Metro serves an `import()` over the network in development, which fails offline.
export const loadBase64Image = (): typeof import("./runners/base64-image") =>
  require("./runners/base64-image")
export const loadByteEncodings = (): typeof import("./runners/byte-encodings") =>
  require("./runners/byte-encodings")
export const loadColor = (): typeof import("./runners/color") => require("./runners/color")
export const loadCss = (): typeof import("./runners/css") => require("./runners/css")
export const loadExif = (): typeof import("./runners/exif") => require("./runners/exif")
export const loadHtml = (): typeof import("./runners/html") => require("./runners/html")
export const loadHtmlEntities = (): typeof import("./runners/html-entities") =>
  require("./runners/html-entities")
export const loadIdn = (): typeof import("./runners/idn") => require("./runners/idn")
export const loadJavaScript = (): typeof import("./runners/javascript") =>
  require("./runners/javascript")
export const loadJson = (): typeof import("./runners/json") => require("./runners/json")
export const loadLinkBuilders = (): typeof import("./runners/link-builders") =>
  require("./runners/link-builders")
export const loadLoremIpsum = (): typeof import("./runners/lorem-ipsum") =>
  require("./runners/lorem-ipsum")
export const loadMarkdown = (): typeof import("./runners/markdown") => require("./runners/markdown")
export const loadMd5 = (): typeof import("./runners/md5") => require("./runners/md5")
export const loadPassword = (): typeof import("./runners/password") => require("./runners/password")
export const loadPlainText = (): typeof import("./runners/plain-text") =>
  require("./runners/plain-text")
export const loadSlug = (): typeof import("./runners/slug") => require("./runners/slug")
export const loadSql = (): typeof import("./runners/sql") => require("./runners/sql")
export const loadTextCase = (): typeof import("./runners/text-case") =>
  require("./runners/text-case")
export const loadUrlEncoding = (): typeof import("./runners/url-encoding") =>
  require("./runners/url-encoding")
export const loadUrlParser = (): typeof import("./runners/url-parser") =>
  require("./runners/url-parser")
export const loadUserAgent = (): typeof import("./runners/user-agent") =>
  require("./runners/user-agent")
export const loadUuid = (): typeof import("./runners/uuid") => require("./runners/uuid")

/**
 * bcryptjs captures `setImmediate` when it is evaluated, and calls it between slices of work. React
 * Native's is a microtask, which lets no frame or touch through, so bcryptjs is given a timer.
 */
export function loadBcrypt(): typeof import("./runners/bcrypt") {
  const originalSetImmediate = Reflect.get(globalThis, "setImmediate")
  Reflect.set(globalThis, "setImmediate", (callback: () => void) => setTimeout(callback))
  try {
    return require("./runners/bcrypt")
  } finally {
    Reflect.set(globalThis, "setImmediate", originalSetImmediate)
  }
}
