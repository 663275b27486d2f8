import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { useCore } from '../../stores/useCore';
import { ServerCard } from './ServerCard';

export function ServersScreen(): ReactNode {
  const { store, checkStatus } = useCore().servers;
  const { servers } = useStore(store);
  const navigation = useNavigation();
  const addServer = (): void => navigation.navigate('ServerForm', { serverId: null });

  useEffect(() => {
    for (const { id } of store.getState().servers) void checkStatus(id);
  }, [store, checkStatus]);

  if (servers.length === 0) {
    return (
      <Screen title="Servers">
        <EmptyState
          icon={Server}
          title="No servers yet"
          message="Play your music from a NAS, Nextcloud or any other WebDAV server."
        >
          <Button label="Add server" icon={Plus} variant="filled" onPress={addServer} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title="Servers"
      actions={<IconButton icon={Plus} label="Add server" onPress={addServer} />}
    >
      <ScrollContent>
        {servers.map((server) => (
          <ServerCard key={server.id} server={server} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
