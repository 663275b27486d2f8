import { LinnetError, type ErrorCode } from '../errors';
import type { LibraryItem } from '../items';

/** Reported as a `backgroundFailure` for the first of consecutive entries that cannot play. */
export class SkippedItemError extends LinnetError {
  readonly itemTitle: string;

  constructor(code: ErrorCode, item: LibraryItem) {
    super(code, `itemId ${item.itemId} cannot be played`);
    this.itemTitle = item.itemType === 'track' ? item.track.title : item.station.name;
  }
}
