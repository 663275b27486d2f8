import { useMutation } from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Signal from 'lucide-react-native/icons/signal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useStorageUsage } from '../../components/downloads/useStorageUsage';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { formatBytes } from '../../messages/formatValues';
import { openOverlay } from '../../stores/overlayStore';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';

const SIZE_LABELS = new Map([
  [0, 'Off'],
  [500e6, '500 MB'],
  [1e9, '1 GB'],
  [2e9, '2 GB'],
  [5e9, '5 GB'],
  [10e9, '10 GB'],
]);

/** The prefetch settings, which apply only once a server has been added. */
export function CacheSection(): ReactNode {
  const { cache, servers, settings } = useCore();
  const hasServers = useStore(servers.store, (state) => state.servers.length > 0);
  const { cacheSizeBytes, prefetchOnCellular } = useStore(settings.store);
  const { data: usage } = useStorageUsage();
  const { mutate: updateSettings } = useMutation({ mutationFn: settings.updateSettings });
  const { mutate: clearCache } = useMutation({
    mutationFn: cache.clearCache,
    onSuccess: () => showToast('Cache cleared'),
  });

  function openSizeSheet(): void {
    const actions = [...SIZE_LABELS].map(([byteCount, label]) => ({
      label,
      isSelected: byteCount === cacheSizeBytes,
      onPress: () => updateSettings({ cacheSizeBytes: byteCount }),
    }));
    openOverlay(
      <ActionSheet title="Cache size" subtitle="The oldest songs make room" actions={actions} />,
    );
  }

  if (!hasServers) return null;
  return (
    <View>
      <SectionHeader title="Streaming cache" />
      <Card>
        <CardRow
          icon={HardDrive}
          title="Cache size"
          subtitle={
            cacheSizeBytes === 0 ? 'Songs stop when the signal drops' : 'Keeps the next hour ready'
          }
          trailing={
            <Text variant="bodyMedium" color="accentText">
              {SIZE_LABELS.get(cacheSizeBytes) ?? formatBytes(cacheSizeBytes)}
            </Text>
          }
          onPress={openSizeSheet}
        />
        {cacheSizeBytes > 0 && (
          <SwitchRow
            icon={Signal}
            title="Load ahead on mobile data"
            subtitle="The next 15 minutes"
            isOn={prefetchOnCellular}
            onChange={(isOn) => updateSettings({ prefetchOnCellular: isOn })}
          />
        )}
        <CardRow
          icon={Eraser}
          title="Clear cache"
          subtitle="Your downloads stay"
          trailing={
            <Text color="textSecondary" isTabular>
              {usage && formatBytes(usage.cachedBytes)}
            </Text>
          }
          onPress={clearCache}
        />
      </Card>
    </View>
  );
}
