const PAGE_SIZE = 1000;
/** An item id is a UUID, so it needs no escaping. */
const ENTRY_JSON = `printf('{"entryId":%d,"itemType":"%s","itemId":"%s"}', entryId, itemType, itemId)`;

/** Version 1 stored a position in both orders for each entry, also while shuffle was off. */
const IS_SHUFFLED = `(SELECT GROUP_CONCAT(entryId) FROM (SELECT * FROM v1_queueEntries ORDER BY position))
  != (SELECT GROUP_CONCAT(entryId) FROM (SELECT * FROM v1_queueEntries ORDER BY originalPosition))`;

function buildPageInsert(orderColumn: string, valueJson: string, condition: string): string {
  return `INSERT INTO queuePages (pageKey, content)
    SELECT printf('${orderColumn}/%06d', rowIndex / ${PAGE_SIZE}), '[' || GROUP_CONCAT(value) || ']'
    FROM (
      SELECT ${valueJson} AS value, ROW_NUMBER() OVER (ORDER BY ${orderColumn}, entryId) AS rowIndex
      FROM v1_queueEntries WHERE ${condition} ORDER BY rowIndex
    ) GROUP BY rowIndex / ${PAGE_SIZE}`;
}

function selectPageKeys(orderColumn: string): string {
  return `(SELECT printf('[%s]', GROUP_CONCAT('"' || pageKey || '"')) FROM (
    SELECT pageKey FROM queuePages WHERE pageKey LIKE '${orderColumn}/%' ORDER BY pageKey
  ))`;
}

/** Runs after the tracks and stations have been copied. */
export const COPY_QUEUE = [
  `DELETE FROM v1_queueEntries
    WHERE itemId NOT IN (SELECT id FROM tracks) AND itemId NOT IN (SELECT id FROM stations)`,
  buildPageInsert('position', ENTRY_JSON, '1'),
  buildPageInsert('originalPosition', 'entryId', IS_SHUFFLED),
  // The first entry becomes current when the cursor's entry no longer exists.
  `INSERT INTO queueCursor
      (id, entryId, positionMs, contextTitle, nearbyEntries, pageKeys, originalPageKeys)
    SELECT 1, entryId, COALESCE(positionMs, 0), COALESCE(contextTitle, ''),
      '[' || ${ENTRY_JSON} || ']', ${selectPageKeys('position')}, ${selectPageKeys('originalPosition')}
    FROM v1_queueEntries LEFT JOIN v1_queueCursor USING (entryId)
    ORDER BY positionMs IS NULL, position LIMIT 1`,
];
