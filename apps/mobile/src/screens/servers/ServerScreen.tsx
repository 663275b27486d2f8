import { SOURCE_ROOT, type WebDavServer } from '@linnet/core/sources';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import type { RouteOf } from '../../navigation/routes';
import { useCore } from '../../stores/useCore';
import { spacing } from '../../theme/tokens';
import { ConnectionCard } from './ConnectionCard';
import { requestServerRemoval } from './dialogs/removalDialogs';
import { RemovedServerScreen } from './RemovedServerScreen';
import { ScanRootCard } from './ScanRootCard';
import { ServerHero } from './ServerHero';
import { useServer } from './useServer';

interface ServerProps {
  server: WebDavServer;
}

function ScanRootList({ server }: ServerProps): ReactNode {
  const navigation = useNavigation();
  const { roots } = useStore(useCore().roots.store);
  const ownRoots = roots.filter((root) => root.sourceId === server.id);

  if (ownRoots.length === 0) {
    return (
      <Card>
        <CardRow
          icon={FolderPlus}
          title="Add a folder"
          subtitle="Its songs appear in your library without using space on this phone."
          onPress={() =>
            navigation.navigate('RemoteBrowser', { serverId: server.id, ...SOURCE_ROOT })
          }
        />
      </Card>
    );
  }
  return (
    <View style={styles.roots}>
      {ownRoots.map((root) => (
        <ScanRootCard key={root.id} server={server} root={root} />
      ))}
    </View>
  );
}

function RemoveServerButton({ server }: ServerProps): ReactNode {
  const core = useCore();
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    mutationFn: () => requestServerRemoval(core, server),
    onSuccess(isRemoved) {
      if (isRemoved && navigation.isFocused()) navigation.goBack();
    },
  });
  return <Button label="Remove server" variant="destructive" isBusy={isPending} onPress={mutate} />;
}

export function ServerScreen(): ReactNode {
  const { serverId } = useRoute<RouteOf<'Server'>>().params;
  const navigation = useNavigation();
  const server = useServer(serverId);
  if (!server) return <RemovedServerScreen />;

  const editServer = (): void => navigation.navigate('ServerForm', { serverId });
  return (
    <Screen
      title={server.name}
      actions={<IconButton icon={Pencil} size={20} label="Edit server" onPress={editServer} />}
    >
      <ScrollContent>
        <ServerHero server={server} />
        <View>
          <SectionHeader title="Folders in your library" />
          <ScanRootList server={server} />
        </View>
        <View>
          <SectionHeader title="Connection" />
          <ConnectionCard server={server} />
        </View>
        <RemoveServerButton server={server} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  roots: { gap: spacing.md },
});
