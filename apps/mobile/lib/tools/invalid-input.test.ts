import { createInputImage, runLocalTool } from "@/testing/run-tool"

import type { FieldValues } from "./fields"
import type { ToolId } from "./registry"

const NO_CHARACTER_SETS = {
  hasLowercase: false,
  hasUppercase: false,
  hasDigits: false,
  hasSymbols: false,
}

test.each<[ToolId, FieldValues, string, string]>([
  ["md5", { text: "" }, "text", "Fill this in"],
  ["md5", { text: "é".repeat(500_001) }, "text", "2 bytes over the limit of 1 MB"],
  ["url-encoder", { text: "🙂\n\uD83D" }, "text", "line 2, column 1 is damaged"],
  ["base64", { mode: "decode", text: "aGk\na🙂" }, "text", "“🙂” at line 2, column 2"],
  ["base64", { mode: "decode", text: "aG=k" }, "text", "“=” at line 1, column 3"],
  ["base64", { mode: "decode", text: "aGkha" }, "text", "cut short"],
  ["hex", { mode: "decode", text: "0x6g" }, "text", "“g” at line 1, column 4"],
  ["hex", { mode: "decode", text: "68 696" }, "text", "column 6 needs 2 digits"],
  ["hex", { mode: "decode", text: "68ff" }, "text", "byte 2 isn’t UTF-8"],
  ["binary", { mode: "decode", text: "0102" }, "text", "“2” at line 1, column 4"],
  ["base64-image", {}, "image", "Choose a photo"],
  ["base64-image", { image: createInputImage(new Uint8Array(5_000_001)) }, "image", "under 5 MB"],
  ["base64-image", { mode: "decode", text: "aGk=" }, "text", "isn’t a PNG"],
  ["exif", { image: createInputImage(new Uint8Array(9)) }, "image", "can’t be read"],
  ["url-decoder", { text: "100% tea" }, "text", "“%” at line 1, column 4"],
  ["url-decoder", { text: "a %E9" }, "text", "line 1, column 3 aren’t UTF-8"],
  ["idn", { text: "a b.example" }, "text", "“a b” can’t be part of a domain"],
  ["idn", { text: "a..example" }, "text", "is empty"],
  ["color", { text: "#12345" }, "text", "Enter a colour"],
  ["bcrypt", { password: "é".repeat(37) }, "password", "over the limit of 72 bytes"],
  ["bcrypt", { mode: "verify", password: "a", hash: "$2b$10$a" }, "hash", "60 characters"],
  ["bcrypt", { mode: "verify", password: "a", hash: `$2b$31$${"a".repeat(53)}` }, "hash", "is 31"],
  ["password", NO_CHARACTER_SETS, "hasSymbols", "at least one kind"],
  ["uuid", { count: "1.5" }, "count", "whole number from 1 to 1,000"],
  ["uuid", { count: "" }, "count", "whole number"],
  ["slug", { text: "🙂" }, "text", "at least one letter"],
  ["mailto", { to: "a@example.org", cc: "b@example.org, c" }, "cc", "“c” isn’t an email"],
  ["utm", { url: "javascript:a.b", source: "a" }, "url", "starts with http"],
  ["whatsapp", { phone: "0151 0000000" }, "phone", "country code"],
  ["whatsapp", { phone: "+49 151 x" }, "phone", "“x” at line 1, column 9"],
  ["video-timestamp", { url: "youtube.com/c/elevenchars", time: "1" }, "url", "one video"],
  ["video-timestamp", { url: "vimeo.com/1", time: "1:75" }, "time", "like 1:30"],
  ["json", { text: '{\n  "a": 1,\n}' }, "text", "name in double quotes at line 3, column 1"],
  ["json", { text: "[1] // a" }, "text", "comment at line 1, column 5"],
  ["json", { text: " " }, "text", "Expected a value"],
  ["json", { text: "[".repeat(101) }, "text", "more than 100 levels"],
  ["css-minifier", { text: "a {}\n} b {}" }, "text", "Unexpected } at line 2, column 1"],
  ["js-minifier", { text: "\nlet a = ;" }, "text", "at line 2, column 9"],
  ["js-minifier", { text: "(".repeat(50_000) }, "text", "nested too deeply"],
  ["sql", { text: "select a) from t" }, "text", "Unexpected ) at line 1, column 9"],
  ["sql", { text: "select (a" }, "text", "ends too early"],
  ["url-parser", { text: "example.org:99999" }, "text", "host and port"],
  ["user-agent", { text: "tea" }, "text", "No known browser"],
])("%s rejects input %#", async (toolId, values, fieldName, message) => {
  await expect(runLocalTool(toolId, values)).rejects.toMatchObject({
    fieldName,
    userMessage: expect.stringContaining(message),
  })
})
