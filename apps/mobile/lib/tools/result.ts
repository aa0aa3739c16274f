import type { Schemas } from "@/services/api/types"

export type Summary = Schemas["ToolSummary"]
export type Row = Schemas["ToolRow"]

/** One part of a result. Each kind has its own view. */
export type ResultBlock =
  /** Shows the result's `text`. */
  | { kind: "text" | "code" }
  /** Shows the result's `text` as a URL that can be opened. */
  | { kind: "link" }
  /** Shows the result's `text` as HTML source, beside a rendering of `previewHtml`. */
  | { kind: "html"; previewHtml: string }
  /** Speaks the result's `text`. */
  | { kind: "speech"; voice: string; rate: number }
  | { kind: "table"; title?: string; summary?: Summary; rows: Row[] }
  | { kind: "color"; color: string }
  | { kind: "image"; label: string; dataUrl: string }
  | { kind: "note"; message: string }

export type ToolResult = {
  /** What Copy and Share hand over. */
  text: string
  blocks: ResultBlock[]
  /** Keeps this run out of the history. */
  containsPassword?: boolean
}

export function createTextResult(
  kind: "text" | "code" | "link",
  text: string,
  note?: string,
): ToolResult {
  return { text, blocks: [{ kind }, ...createNotes(note)] }
}

/** A result whose text is its tables, one row a line. */
export function createTableResult(blocks: ResultBlock[]): ToolResult {
  const paragraphs = blocks
    .filter((block) => block.kind === "table")
    .map(({ title, summary, rows }) =>
      [summary?.title, summary?.detail, title, ...rows.map((row) => `${row.label}: ${row.value}`)]
        .filter(Boolean)
        .join("\n"),
    )
  return { text: paragraphs.join("\n\n"), blocks }
}

/** Omits the labels that have no value. */
export function createRows(valuesByLabel: Record<string, string | undefined>): Row[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value ? [{ label, value }] : [],
  )
}

export function createNotes(message: string | null | undefined): ResultBlock[] {
  return message ? [{ kind: "note", message }] : []
}

export function convertReport({
  summary,
  sections,
  images,
  note,
}: Schemas["ToolReport"]): ToolResult {
  // An untitled first section shares the summary's card, unless images come between them.
  const leadingSection =
    images.length === 0 && sections[0]?.title === null ? sections[0] : undefined
  const result = createTableResult([
    { kind: "table", summary, rows: leadingSection?.rows ?? [] },
    ...images.map(({ label, width, height, data_url }): ResultBlock => ({
      kind: "image",
      label: `${label}, ${width} × ${height}`,
      dataUrl: data_url,
    })),
    ...sections
      .filter((section) => section !== leadingSection)
      .map(({ title, rows }): ResultBlock => ({ kind: "table", title: title ?? undefined, rows })),
    ...createNotes(note),
  ])
  return { ...result, text: images[0]?.url ?? result.text }
}
