import type { WebDavServer } from '@linnet/core/sources';
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { joinDetails } from '../../components/items/itemLabels';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { openOverlay } from '../../stores/overlayStore';
import { getSecurityLevel, SecuritySheet } from './SecuritySheet';
import { useServerCondition } from './serverCondition';
import { formatServerAddress, getAddressTitle } from './serverLabels';

interface ConnectionCardProps {
  server: WebDavServer;
}

export function ConnectionCard({ server }: ConnectionCardProps): ReactNode {
  const navigation = useNavigation();
  const { problem } = useServerCondition(server);
  const { endpoints } = server;
  const hasFallback = endpoints.length > 1;
  const security = getSecurityLevel(server);
  const editServer = (): void => navigation.navigate('ServerForm', { serverId: server.id });

  return (
    <Card>
      {endpoints.map((endpoint, index) => {
        const isInUse = hasFallback && problem === null && endpoint.baseUrl === server.baseUrl;
        return (
          <CardRow
            key={endpoint.baseUrl}
            icon={hasFallback && index === 0 ? House : Globe}
            title={getAddressTitle(index, endpoints.length)}
            subtitle={joinDetails([
              formatServerAddress(endpoint),
              !endpoint.isVerified && 'Not connected yet',
            ])}
            trailing={isInUse ? <Badge label="In use" tone="accent" /> : undefined}
            onPress={editServer}
          />
        );
      })}
      <CardRow
        icon={UserRound}
        title="Account"
        subtitle={server.username || 'None'}
        onPress={editServer}
      />
      <CardRow
        icon={security.icon}
        title="Security"
        subtitle={security.summary}
        onPress={() => openOverlay(<SecuritySheet server={server} />)}
      />
    </Card>
  );
}
