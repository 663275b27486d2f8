import type { LibraryTab, SortOrder } from '@linnet/core/settings';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ActionRow } from '../../components/ui/ActionSheet';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { Sheet } from '../../components/ui/Sheet';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useOverlay } from '../../components/ui/useOverlay';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useHasRemoteTracks } from '../../stores/useHasRemoteTracks';
import { setOnDeviceOnly, useLocationFilterStore } from '../../stores/useLibraryTab';
import { useSettings } from '../../stores/useSettings';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { DIRECTION_LABELS, SORT_OPTIONS } from './sortOptions';

const TITLE = 'Sort and filter';

interface SortSheetProps {
  tab: LibraryTab;
}

function SortChoices({ tab }: SortSheetProps): ReactNode {
  const { settings } = useCore();
  const styles = useStyles();
  const sortOrders = useSettings((state) => state.sortOrders);
  const reversedSorts = useSettings((state) => state.reversedSorts);
  const [defaultLabel, reversedLabel] = DIRECTION_LABELS[sortOrders[tab]];

  function saveSort(sortOrder: SortOrder, isReversed: boolean): void {
    const changes = {
      sortOrders: { ...sortOrders, [tab]: sortOrder },
      reversedSorts: { ...reversedSorts, [tab]: isReversed },
    };
    settings.updateSettings(changes).catch(showErrorToast);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Sort by">
        {SORT_OPTIONS[tab].map(({ sortOrder, label, icon }) => (
          <ActionRow
            key={sortOrder}
            icon={icon}
            label={label}
            isSelected={sortOrder === sortOrders[tab]}
            onPress={() => saveSort(sortOrder, false)}
          />
        ))}
      </View>
      <View role="radiogroup" aria-label="Direction" style={styles.directions}>
        <Chip
          label={defaultLabel}
          isSelected={!reversedSorts[tab]}
          onPress={() => saveSort(sortOrders[tab], false)}
        />
        <Chip
          label={reversedLabel}
          isSelected={reversedSorts[tab]}
          onPress={() => saveSort(sortOrders[tab], true)}
        />
      </View>
    </>
  );
}

function FilterSwitches({ tab }: SortSheetProps): ReactNode {
  const { settings } = useCore();
  const styles = useStyles();
  const { isOnDeviceOnly } = useLocationFilterStore();
  const showsAlbumArtistsOnly = useSettings((state) => state.showsAlbumArtistsOnly);
  // The switch stays while it is on, so that it can be turned off after a server is removed.
  const hasLocationFilter = useHasRemoteTracks() || isOnDeviceOnly;
  if (!hasLocationFilter && tab !== 'artists') return null;
  return (
    <View style={styles.filters}>
      {hasLocationFilter && (
        <SwitchRow
          icon={Smartphone}
          title="On this phone"
          isOn={isOnDeviceOnly}
          onChange={setOnDeviceOnly}
        />
      )}
      {tab === 'artists' && (
        <SwitchRow
          icon={Disc3}
          title="Album artists only"
          isOn={showsAlbumArtistsOnly}
          onChange={(isOn) =>
            void settings.updateSettings({ showsAlbumArtistsOnly: isOn }).catch(showErrorToast)
          }
        />
      )}
    </View>
  );
}

/** Stays open, and applies each choice to the list behind it at once. */
export function SortSheet({ tab }: SortSheetProps): ReactNode {
  const { close } = useOverlay();
  const header = (
    <SectionHeader title={TITLE}>
      <Button label="Done" variant="text" onPress={close} />
    </SectionHeader>
  );
  return (
    <Sheet title={TITLE} header={<View style={useStyles().header}>{header}</View>}>
      <SortChoices tab={tab} />
      <FilterSwitches tab={tab} />
    </Sheet>
  );
}

const useStyles = createThemedStyles((palette) => ({
  header: { marginVertical: -spacing.sm },
  directions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.page,
  },
  filters: {
    marginTop: spacing.md,
    marginHorizontal: spacing.page,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: palette.background,
  },
}));
