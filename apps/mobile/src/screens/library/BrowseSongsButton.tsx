import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { showTab } from '../../navigation/openScreen';

/** Leads from an empty list to the Songs tab. */
export function BrowseSongsButton(): ReactNode {
  return <Button label="Browse songs" variant="filled" onPress={() => showTab('Songs')} />;
}
