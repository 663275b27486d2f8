import type { BackupContents } from '@linnet/core/backup';
import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import Headphones from 'lucide-react-native/icons/headphones';
import Heart from 'lucide-react-native/icons/heart';
import ListMusic from 'lucide-react-native/icons/list-music';
import Radio from 'lucide-react-native/icons/radio';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { formatInteger } from '../../messages/formatValues';
import { spacing } from '../../theme/tokens';

const TILES: { field: keyof BackupContents; icon: LucideIcon; singularLabel: string }[] = [
  { field: 'playlistCount', icon: ListMusic, singularLabel: 'Playlist' },
  { field: 'favoriteCount', icon: Heart, singularLabel: 'Favorite' },
  { field: 'playCount', icon: Headphones, singularLabel: 'Play' },
  { field: 'stationCount', icon: Radio, singularLabel: 'Station' },
  { field: 'serverCount', icon: Server, singularLabel: 'Server' },
  { field: 'downloadRuleCount', icon: Download, singularLabel: 'Download rule' },
];

interface ContentsGridProps {
  /** Undefined while it is counted. */
  contents: BackupContents | undefined;
}

export function ContentsGrid({ contents }: ContentsGridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {TILES.map(({ field, icon, singularLabel }) => {
        const count = contents?.[field];
        return (
          <Card key={field} accessible style={styles.tile}>
            <IconTile icon={icon} tone={count ? 'accent' : 'neutral'} />
            <View style={styles.labels}>
              <Text
                variant="title"
                color={count ? 'textPrimary' : 'textTertiary'}
                isTabular
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {count === undefined ? '…' : formatInteger(count)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {count === 1 ? singularLabel : `${singularLabel}s`}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
  },
  labels: { flex: 1 },
});
