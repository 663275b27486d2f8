/** Leaves room for about 20 successive insertions at one index before a neighbor must move. */
const POSITION_SPACING = 2 ** 20;

/**
 * Updates `positions` so that they increase along `entries`, and returns the entries whose position
 * changed. An entry that is still in order keeps its position, so a move changes one or two.
 */
export function assignPositions<Entry>(
  entries: readonly Entry[],
  positions: Map<Entry | undefined, number>,
): Entry[] {
  const changedEntries: Entry[] = [];
  let assignedCount = 0;
  let lastPosition = 0;

  function assignUpTo(endIndex: number, spacing: number): void {
    for (const entry of entries.slice(assignedCount, endIndex)) {
      lastPosition += spacing;
      positions.set(entry, lastPosition);
      changedEntries.push(entry);
    }
  }

  entries.forEach((entry, index) => {
    const position = positions.get(entry);
    if (position === undefined) return;
    const spacing = (position - lastPosition) / (index - assignedCount + 1);
    const isInOrder = spacing >= 1 && position < (positions.get(entries[index + 1]) ?? Infinity);
    if (!isInOrder) return;
    if (assignedCount < index) assignUpTo(index, Math.floor(spacing));
    assignedCount = index + 1;
    lastPosition = position;
  });
  assignUpTo(entries.length, POSITION_SPACING);
  return changedEntries;
}
