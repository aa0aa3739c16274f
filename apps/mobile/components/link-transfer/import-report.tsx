import { FlashList } from "@shopify/flash-list"
import { type ReactElement, useCallback, useMemo, useState } from "react"
import { View } from "react-native"

import { ChipGroup } from "@/components/ui/chips"
import { Text } from "@/components/ui/text"
import type { ImportReport, ImportRow } from "@/hooks/use-link-transfer"
import { formatCount, formatQuantity } from "@/lib/format"

import { FileCard } from "./file-card"
import { ImportRowSummary } from "./import-row"

const FILTERS = {
  All: () => true,
  Problems: (row: ImportRow) => row.status === "invalid" || row.status === "slug_taken",
  Notes: (row: ImportRow) => row.status === "created" && row.message !== null,
  New: (row: ImportRow) => row.status === "created",
  Duplicates: (row: ImportRow) => row.status === "duplicate",
}

type FilterName = keyof typeof FILTERS

const FILTER_NAMES = Object.keys(FILTERS) as FilterName[]

type ImportReportListProps = {
  fileName: string
  report: ImportReport
  /** False for a preview. */
  isSaved: boolean
  onRemoveFile?: () => void
}

/** The totals of an import or its preview, above a filterable list of the file's rows. */
export function ImportReportList({
  fileName,
  report,
  isSaved,
  onRemoveFile,
}: ImportReportListProps): ReactElement {
  const [filterName, setFilterName] = useState<FilterName>("All")
  const rowsByFilter = useMemo(() => groupRows(report.rows), [report])
  const renderRow = useCallback(
    ({ item }: { item: ImportRow }) => <ImportRowSummary row={item} isSaved={isSaved} />,
    [isSaved],
  )
  const filterOptions = FILTER_NAMES.filter((name) => rowsByFilter[name].length > 0).map(
    (name) => ({ value: name, label: name }),
  )
  const rowCount = formatQuantity(report.rows.length, "row")

  return (
    <FlashList
      data={rowsByFilter[filterName]}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View className="gap-2 px-4">
          <FileCard
            name={fileName}
            caption={`${rowCount} · ${isSaved ? "Done" : "Not saved"}`}
            onRemove={onRemoveFile}
          >
            <View className="flex-row flex-wrap justify-between gap-3 border-t border-border pt-3">
              <Total label={isSaved ? "Imported" : "To import"} count={report.created_count} />
              <Total label="Duplicates" count={rowsByFilter.Duplicates.length} />
              <Total label="Problems" count={rowsByFilter.Problems.length} />
            </View>
            {rowsByFilter.Problems.length > 0 && (
              <Text variant="caption">
                Rows with a problem are left out. Fix them in the file and import it again: nothing
                is added twice.
              </Text>
            )}
          </FileCard>
          {filterOptions.length > 2 && (
            <ChipGroup options={filterOptions} value={filterName} onChange={setFilterName} />
          )}
        </View>
      }
    />
  )
}

function Total({ label, count }: { label: string; count: number }): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${count}`} className="grow">
      <Text variant="headline" className="tabular-nums">
        {formatCount(count)}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  )
}

function groupRows(rows: ImportRow[]): Record<FilterName, ImportRow[]> {
  return Object.fromEntries(
    FILTER_NAMES.map((name) => [name, rows.filter(FILTERS[name])]),
  ) as Record<FilterName, ImportRow[]>
}

function getRowKey(row: ImportRow): string {
  return String(row.row_number)
}
