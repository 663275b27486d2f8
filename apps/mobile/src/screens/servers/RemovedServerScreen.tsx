import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { RemovedState } from '../../components/RemovedState';
import { Screen } from '../../components/ui/Screen';

export function RemovedServerScreen(): ReactNode {
  return (
    <Screen title="Server">
      <RemovedState kind="Server" icon={Server} />
    </Screen>
  );
}
