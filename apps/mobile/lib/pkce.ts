// Proof Key for Code Exchange (RFC 7636).

export const CODE_VERIFIER_BYTE_COUNT = 32

type PkcePair = { codeVerifier: string; codeChallenge: string }

/** Derives the verifier and its S256 challenge from `CODE_VERIFIER_BYTE_COUNT` random bytes. */
export function createPkcePair(randomBytes: Uint8Array): PkcePair {
  // Loaded on first use, to keep it out of start-up.
  const { Base64url, SHA256, WordArray }: typeof import("crypto-es") = require("crypto-es")
  const codeVerifier = WordArray.create(randomBytes).toString(Base64url)
  return { codeVerifier, codeChallenge: SHA256(codeVerifier).toString(Base64url) }
}
