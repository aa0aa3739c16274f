const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; style-src 'unsafe-inline'; form-action 'none'"

type PreviewColors = Record<"background" | "text" | "link" | "raised", string>

/** Wraps untrusted `bodyHtml` in a document that runs no script and loads nothing remote. */
export function createPreviewDocument(bodyHtml: string, colors: PreviewColors): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  html { background: ${colors.background}; color: ${colors.text}; font: 15px/1.5 system-ui, sans-serif }
  body { margin: 16px; overflow-wrap: anywhere }
  body > :first-child { margin-top: 0 }
  h1, h2, h3 { line-height: 1.25 }
  h1 { font-size: 1.6em }
  h2 { font-size: 1.3em }
  a { color: ${colors.link} }
  img { max-width: 100% }
  code, pre { background: ${colors.raised}; border-radius: 6px; font: 13px ui-monospace, monospace }
  pre { padding: 12px; overflow-x: auto }
  blockquote { margin-inline: 0; padding-left: 12px; border-left: 3px solid ${colors.raised} }
  table { border-collapse: collapse }
  th, td { padding: 6px 10px; border: 1px solid ${colors.raised} }
</style>
<body>${bodyHtml}`
}
