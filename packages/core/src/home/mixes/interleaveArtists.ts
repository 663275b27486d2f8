/**
 * Reorders `entries` as little as needed so that neighbors have different artists. An artist repeats
 * only when it has more than half of the entries. `precedingKey` is the artist before the first entry.
 */
export function interleaveArtists<Entry extends { artistKey: string }>(
  entries: readonly Entry[],
  precedingKey?: string,
): Entry[] {
  const artists = new Map<string, { remainingCount: number }>();
  const remaining = entries.map((entry) => {
    const artist = artists.get(entry.artistKey) ?? { remainingCount: 0 };
    artists.set(entry.artistKey, artist);
    artist.remainingCount++;
    return { entry, artist };
  });
  const maxCount = Math.max(...[...artists.values()].map((artist) => artist.remainingCount));
  const result: Entry[] = [];

  function findNextIndex(): number {
    const previousKey = result.at(-1)?.artistKey ?? precedingKey;
    // An artist with more than half of the remaining entries needs every second position.
    if (2 * maxCount > remaining.length) {
      const majorityIndex = remaining.findIndex(
        ({ entry, artist }) =>
          2 * artist.remainingCount > remaining.length && entry.artistKey !== previousKey,
      );
      if (majorityIndex !== -1) return majorityIndex;
    }
    return Math.max(
      0,
      remaining.findIndex(({ entry }) => entry.artistKey !== previousKey),
    );
  }

  while (remaining.length > 0) {
    for (const { entry, artist } of remaining.splice(findNextIndex(), 1)) {
      artist.remainingCount--;
      result.push(entry);
    }
  }
  return result;
}
