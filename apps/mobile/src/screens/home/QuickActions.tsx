import { isPlayRequested } from '@linnet/core/playback';
import Download from 'lucide-react-native/icons/download';
import Folder from 'lucide-react-native/icons/folder';
import Heart from 'lucide-react-native/icons/heart';
import Radio from 'lucide-react-native/icons/radio';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { formatInteger } from '../../messages/formatValues';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { usePlayback } from '../../stores/usePlayback';
import { useSettings } from '../../stores/useSettings';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { CATEGORY_ICONS } from '../categories/categoryKinds';
import { QuickActionTile, type TileStatus } from './QuickActionTile';
import { isWaitingForUser } from './status/SourceStatusCard';

/** Four separate tiles do not fit a narrower screen or larger text, where each row is one card. */
const MIN_REGULAR_SCREEN_WIDTH = 360;
const NEEDS_ATTENTION: TileStatus = { label: 'needs attention', color: 'errorText' };

function useServerStatus(): TileStatus | null {
  const core = useCore();
  const isConnected = useStore(core.network, (network) => network.isConnected);
  const { servers } = useStore(core.servers.store);
  if (servers.length === 0) return null;
  if (servers.some(isWaitingForUser)) return NEEDS_ATTENTION;
  return isConnected && servers.every(({ status }) => status === 'ok')
    ? { label: 'connected', color: 'accent' }
    : { label: 'not connected', color: 'textTertiary' };
}

function useRadioStatus(): TileStatus | null {
  const isLive = usePlayback(
    (state) => state.currentItem?.itemType === 'station' && isPlayRequested(state),
  );
  return isLive ? { label: 'playing', color: 'accent' } : null;
}

function useDownloadStatus(): TileStatus | null {
  const { data: totals } = useCoreQuery({
    key: ['downloadTotals'],
    topics: ['downloads'],
    load: useCore().downloads.getTotals,
  });
  if (totals?.failedCount)
    return { label: `${formatInteger(totals.failedCount)} failed`, color: 'errorText' };
  if (totals?.activeCount)
    return { label: `${formatInteger(totals.activeCount)} in progress`, color: 'accent' };
  return null;
}

export function QuickActions({ hasComposers }: { hasComposers: boolean }): ReactNode {
  const styles = useStyles();
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  const isCompact = useSafeAreaFrame().width / fontScale < MIN_REGULAR_SCREEN_WIDTH;
  const isHalfWidth = isCompact && hasComposers;
  const rowStyle = [styles.row, isCompact && styles.compactRow];
  const isLocked = useSettings((settings) => !settings.premium);
  const hasDisconnectedFolder = useStore(useCore().folders.store, ({ folders }) =>
    folders.some((folder) => folder.isDisconnected),
  );
  const serverStatus = useServerStatus();
  const radioStatus = useRadioStatus();
  const downloadStatus = useDownloadStatus();

  return (
    <View style={styles.grid}>
      <View style={rowStyle}>
        <QuickActionTile name="Favorites" icon={Heart} isHalfWidth={isHalfWidth} />
        <QuickActionTile name="Genres" icon={CATEGORY_ICONS.genres} isHalfWidth={isHalfWidth} />
        <QuickActionTile
          name="Folders"
          icon={Folder}
          isHalfWidth={isHalfWidth}
          status={hasDisconnectedFolder ? NEEDS_ATTENTION : null}
        />
        {hasComposers && (
          <QuickActionTile
            name="Composers"
            icon={CATEGORY_ICONS.composers}
            isHalfWidth={isHalfWidth}
          />
        )}
      </View>
      <View style={rowStyle}>
        <QuickActionTile name="Servers" icon={Server} isLocked={isLocked} status={serverStatus} />
        <QuickActionTile name="Radio" icon={Radio} isLocked={isLocked} status={radioStatus} />
        <QuickActionTile
          name="Downloads"
          icon={Download}
          isLocked={isLocked}
          status={downloadStatus}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  grid: { gap: spacing.sm, paddingHorizontal: spacing.page },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  compactRow: {
    gap: 0,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: palette.surface,
  },
}));
