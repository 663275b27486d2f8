import type { WebDavServer } from '@linnet/core/sources';
import { getWaitReason, type ListedDownload } from '@linnet/core/transfers';
import Signal from 'lucide-react-native/icons/signal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { requestDownloadRestart } from '../../components/downloads/downloadActions';
import { useDownloadConditions } from '../../components/downloads/useDownloadConditions';
import { useDownloadTotals } from '../../components/downloads/useDownloadQuery';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { formatBytes } from '../../messages/formatValues';
import { useCore } from '../../stores/useCore';
import { spacing } from '../../theme/tokens';
import { useServerCondition } from '../servers/serverCondition';
import { useServerRecovery } from '../servers/useServerRecovery';

function MobileDataNotice(): ReactNode {
  const core = useCore();
  const { data: totals } = useDownloadTotals();
  return (
    <Card style={styles.card}>
      <CardRow
        icon={Signal}
        title="Use mobile data"
        subtitle={totals && `Download ${formatBytes(totals.activeBytes)} without Wi-Fi`}
        onPress={() => requestDownloadRestart(core, 'active')}
      />
    </Card>
  );
}

function ServerNotice({ server }: { server: WebDavServer }): ReactNode {
  const { icon, problem } = useServerCondition(server);
  const { recoverServer } = useServerRecovery(server);
  if (!problem?.actionLabel) return null;
  const cause =
    server.status === 'auth_failed' ? 'rejected your password' : 'has a new certificate';
  return (
    <Card style={styles.card}>
      <CardRow
        icon={icon}
        tone="error"
        title={problem.actionLabel}
        subtitle={`“${server.name}” ${cause}`}
        onPress={recoverServer}
      />
    </Card>
  );
}

/** Offers each action that would let one of `downloads` continue. */
export function WaitNotices({ downloads }: { downloads: ListedDownload[] }): ReactNode {
  const conditions = useDownloadConditions();
  const { servers } = useStore(useCore().servers.store);
  const blockingServers = servers.filter(
    ({ id, status }) =>
      (status === 'auth_failed' || status === 'cert_changed') &&
      downloads.some(({ serverId }) => serverId === id),
  );
  return (
    <>
      {blockingServers.map((server) => (
        <ServerNotice key={server.id} server={server} />
      ))}
      {downloads.some((download) => getWaitReason(download, conditions) === 'wifi') && (
        <MobileDataNotice />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
});
