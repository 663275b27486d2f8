import { DEFAULT_LIST_QUERY } from '@linnet/core/library';
import type { MountedFolder, WebDavServer } from '@linnet/core/sources';
import type { DownloadTotals } from '@linnet/core/transfers';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Folder from 'lucide-react-native/icons/folder';
import Info from 'lucide-react-native/icons/info';
import Radio from 'lucide-react-native/icons/radio';
import Server from 'lucide-react-native/icons/server';
import Settings from 'lucide-react-native/icons/settings';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { TabScreen } from '../../components/ui/TabScreen';
import { formatBytes, formatCount, formatInteger } from '../../messages/formatValues';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { useIsScanningRoot } from '../../stores/useIsScanning';
import { useSettings } from '../../stores/useSettings';
import { NoMusicState } from '../library/NoMusicState';
import { PremiumLock } from '../premium/PremiumLock';
import { PremiumCard } from '../settings/PremiumCard';

function describeServers(servers: WebDavServer[], isConnected: boolean): string {
  if (servers.length === 0) return 'Stream from your NAS or WebDAV';
  const count = formatCount(servers.length, 'server');
  if (!isConnected) return `${count} · Offline`;
  return `${count} · ${servers.every((server) => server.status === 'ok') ? 'Connected' : 'Needs attention'}`;
}

function describeDownloads({
  activeCount = 0,
  failedCount = 0,
  doneCount = 0,
  doneBytes = 0,
}: Partial<DownloadTotals>): string {
  if (activeCount > 0) return `${formatInteger(activeCount)} in progress`;
  if (failedCount > 0) return `${formatInteger(failedCount)} failed`;
  return doneCount > 0
    ? `${formatCount(doneCount, 'song')} · ${formatBytes(doneBytes)}`
    : 'Keep songs for offline listening';
}

function describeFolders(folders: MountedFolder[], isScanning: boolean): string {
  if (folders.length === 0) return 'Play music where it is';
  if (isScanning) return 'Scanning…';
  const count = formatCount(folders.length, 'folder');
  return folders.some((folder) => folder.isDisconnected) ? `${count} · Needs attention` : count;
}

export function HomeScreen(): ReactNode {
  const core = useCore();
  const navigation = useNavigation();
  const isPremium = useSettings((settings) => settings.premium);
  const { isConnected } = useStore(core.network);
  const { servers } = useStore(core.servers.store);
  const { folders } = useStore(core.folders.store);
  const isScanningFolder = useIsScanningRoot((root) => root.sourceType === 'folder');
  const { data: downloadTotals = {} } = useCoreQuery({
    key: ['downloadTotals'],
    topics: ['downloads'],
    load: core.downloads.getTotals,
  });
  const { data: stationCount = 0 } = useCoreQuery({
    key: ['stationCount'],
    topics: ['stations'],
    load: () => core.radio.countStations(''),
  });
  const { data: trackCount } = useCoreQuery({
    key: ['trackCount'],
    topics: ['tracks'],
    load: () => core.library.countTracks(DEFAULT_LIST_QUERY),
  });
  const lock = isPremium ? undefined : <PremiumLock />;
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <TabScreen title="Home">
      <ScrollContent ref={scrollRef}>
        {trackCount === 0 && <NoMusicState isInline />}
        {!isPremium && <PremiumCard onPress={() => navigation.navigate('Paywall')} />}
        <Card>
          <CardRow
            icon={Server}
            title="Servers"
            subtitle={describeServers(servers, isConnected)}
            trailing={lock}
            onPress={() => navigation.navigate('Servers')}
          />
          <CardRow
            icon={Radio}
            title="Radio"
            subtitle={
              stationCount > 0 ? formatCount(stationCount, 'station') : 'Listen to live stations'
            }
            trailing={lock}
            onPress={() => navigation.navigate('Radio')}
          />
          <CardRow
            icon={Download}
            title="Downloads"
            subtitle={describeDownloads(downloadTotals)}
            trailing={lock}
            onPress={() => navigation.navigate('Downloads')}
          />
        </Card>
        <Card>
          <CardRow
            icon={Folder}
            title="Folders"
            subtitle={describeFolders(folders, isScanningFolder)}
            onPress={() => navigation.navigate('Folders')}
          />
          <CardRow
            icon={Settings}
            title="Settings"
            subtitle="Appearance, cleanup and storage"
            onPress={() => navigation.navigate('Settings')}
          />
          <CardRow
            icon={Info}
            title="About"
            subtitle={`Linnet ${core.services.deviceInfo.appVersion}`}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollContent>
    </TabScreen>
  );
}
