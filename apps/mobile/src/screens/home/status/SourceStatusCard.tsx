import type { WebDavServer } from '@linnet/core/sources';
import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { joinDetails } from '../../../components/items/itemLabels';
import { openScreen } from '../../../navigation/openScreen';
import { useCore } from '../../../stores/useCore';
import { useSettings } from '../../../stores/useSettings';
import { useServerCondition } from '../../servers/serverCondition';
import { useServerRecovery } from '../../servers/useServerRecovery';
import { StatusCard } from './StatusCard';

export function isWaitingForUser({ status }: WebDavServer): boolean {
  return status === 'auth_failed' || status === 'cert_changed';
}

function ServerStatusCard({ server }: { server: WebDavServer }): ReactNode {
  const { icon, tone, problem } = useServerCondition(server);
  const { recoverServer, isRecovering } = useServerRecovery(server);
  if (!problem) return null;
  const { title, actionLabel } = problem;

  function resolveProblem(): void {
    if (actionLabel === null) openScreen('Downloads');
    else if (!isRecovering) recoverServer();
  }

  const serverMessage = joinDetails([server.name, isRecovering ? 'Checking…' : actionLabel]);
  const message = actionLabel === null ? 'Showing what’s on this phone' : serverMessage;
  return (
    <StatusCard icon={icon} tone={tone} title={title} message={message} onPress={resolveProblem} />
  );
}

/** Shows the most pressing reason for which part of the library cannot play. */
export function SourceStatusCard(): ReactNode {
  const core = useCore();
  const isPremium = useSettings((settings) => settings.premium);
  const isConnected = useStore(core.network, (network) => network.isConnected);
  const folder = useStore(core.folders.store, ({ folders }) =>
    folders.find(({ isDisconnected }) => isDisconnected),
  );
  const server = useStore(
    core.servers.store,
    ({ servers }) =>
      servers.find(isWaitingForUser) ??
      servers.find(({ status }) => status !== 'ok' || !isConnected),
  );

  if (folder)
    return (
      <StatusCard
        icon={FolderX}
        tone="error"
        title="A folder can’t be opened"
        message={joinDetails([folder.displayName, 'Reconnect'])}
        onPress={() => openScreen('Folders')}
      />
    );
  return isPremium && server && <ServerStatusCard server={server} />;
}
