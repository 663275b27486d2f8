import type { Core } from '@linnet/core';
import type { ItemReference } from '@linnet/core/context';
import type { LucideIcon } from 'lucide-react-native';

/** A list in which an item can appear twice gives each occurrence an `entryId`. */
export type SelectableItem = ItemReference & { entryId?: number };

/** What a row's menu, a collection's menu or the selection bar does with its items. */
export interface ItemCommand {
  icon: LucideIcon;
  label: string;
  /** Replaces `label` in the selection bar. */
  shortLabel?: string;
  isDestructive?: boolean;
  run: (core: Core, items: readonly SelectableItem[]) => void;
}
