import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

export interface RemovedStateProps {
  kind: 'Album' | 'Artist' | 'Composer' | 'Folder' | 'Genre' | 'Playlist' | 'Server';
  icon: LucideIcon;
}

/** Fills a screen whose subject was removed while the screen was open. */
export function RemovedState({ kind, icon }: RemovedStateProps): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={icon}
      title={`${kind} removed`}
      message={`This ${kind.toLowerCase()} is no longer in your library.`}
    >
      <Button label="Go back" variant="filled" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
}
