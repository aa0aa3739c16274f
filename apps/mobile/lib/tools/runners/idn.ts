import { toASCII, toUnicode } from "tr46"

import { InputError } from "../input-error"
import { createRows, type ToolResult } from "../result"

const UTS46_OPTIONS = {
  checkBidi: true,
  checkJoiners: true,
  useSTD3ASCIIRules: true,
  verifyDNSLength: true,
}
// The host of a bare domain, a URL or an email address.
const HOST_PATTERN = /^(?:[a-z][a-z\d+.-]*:\/\/)?(?:[^/?#@]*@)?([^/?#:]*)/i

export function convertDomain({ text }: { text: string }): ToolResult {
  const domain = HOST_PATTERN.exec(text)![1]!.replace(/\.$/, "")
  const punycode = toASCII(domain, UTS46_OPTIONS)
  if (!punycode) throw new InputError("text", describeProblem(domain))
  const unicode = toUnicode(punycode).domain
  return {
    text: /(^|\.)xn--/i.test(domain) ? unicode : punycode,
    blocks: [{ kind: "table", rows: createRows({ Unicode: unicode, Punycode: punycode }) }],
  }
}

function describeProblem(domain: string): string {
  const label = domain.split(".").find((part) => !toASCII(part, UTS46_OPTIONS))
  if (label === undefined) return "This domain is too long, or mixes writing directions"
  return label === "" ? "A part of this domain is empty" : `“${label}” can’t be part of a domain`
}
