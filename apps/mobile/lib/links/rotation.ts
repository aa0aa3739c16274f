/** Converts `weights` to whole percentages that sum to 100, by the largest remainder method. */
export function getPercentages(weights: number[]): number[] {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0)
  if (totalWeight === 0) return weights.map(() => 0)
  const shares = weights.map((weight) => ({
    percentage: Math.floor((weight * 100) / totalWeight),
    remainder: (weight * 100) % totalWeight,
  }))
  const missingCount = 100 - shares.reduce((sum, share) => sum + share.percentage, 0)
  const byRemainder = [...shares].sort((first, second) => second.remainder - first.remainder)
  for (const share of byRemainder.slice(0, missingCount)) share.percentage += 1
  return shares.map((share) => share.percentage)
}

/** The name of a rotation entry: "A" for index 0. */
export function getVariantLetter(index: number): string {
  return String.fromCharCode("A".charCodeAt(0) + index)
}
