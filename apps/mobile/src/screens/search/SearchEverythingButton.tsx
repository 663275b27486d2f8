import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { openScreen } from '../../navigation/openScreen';

/** Repeats a list's search across the whole library. */
export function SearchEverythingButton({ searchText }: { searchText: string }): ReactNode {
  return (
    <Button
      label="Search everything"
      icon={Search}
      variant="filled"
      onPress={() => openScreen('Search', { searchText })}
    />
  );
}
