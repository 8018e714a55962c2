/** From the efforts over one distance, oldest first: the three fastest, and each that was a record when it was set. */
export function rankEfforts<Effort extends { bestSec: number }>(
  efforts: readonly Effort[],
): { top: Effort[]; progression: Effort[] } {
  const progression: Effort[] = [];
  for (const effort of efforts)
    if (effort.bestSec < (progression.at(-1)?.bestSec ?? Infinity)) progression.push(effort);
  return { top: [...efforts].sort((a, b) => a.bestSec - b.bestSec).slice(0, 3), progression };
}
