import { useNavigation } from '@react-navigation/native';
import Import from 'lucide-react-native/icons/import';
import Plus from 'lucide-react-native/icons/plus';
import Radio from 'lucide-react-native/icons/radio';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { pickStationList } from '../../stores/stationImportStore';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useCoreQuery } from '../../stores/useCoreQuery';
import { usePagedRows } from '../../stores/usePagedRows';
import { spacing } from '../../theme/tokens';
import { StationList } from './StationList';

function StationBrowser(): ReactNode {
  const { network, radio } = useCore();
  const isConnected = useStore(network, (state) => state.isConnected);
  const [searchText, setSearchText] = useState('');
  const stations = usePagedRows({
    key: ['stations', searchText],
    topics: ['stations'],
    countRows: () => radio.countStations(searchText),
    loadRows: (range) => radio.listStations(searchText, range),
  });

  return (
    <>
      <View style={styles.controls}>
        <View style={styles.searchRow}>
          <SearchField label="Search stations" value={searchText} onChangeText={setSearchText} />
        </View>
        {!isConnected && (
          <Notice icon={WifiOff} message="You’re offline. Connect to a network to listen." />
        )}
      </View>
      <QueryView query={stations}>
        {(rows) => <StationList rows={rows} searchText={searchText} />}
      </QueryView>
    </>
  );
}

export function RadioScreen(): ReactNode {
  const core = useCore();
  const navigation = useNavigation();
  const hasStations = useCoreQuery({
    key: ['hasStations'],
    topics: ['stations'],
    load: async () => (await core.radio.countStations('')) > 0,
  });

  function addStation(): void {
    navigation.navigate('StationForm', { stationId: null });
  }

  function importStations(): void {
    pickStationList(core).then((wasPicked) => {
      if (wasPicked) navigation.navigate('StationImport');
    }, showErrorToast);
  }

  const emptyState = (
    <EmptyState
      icon={Radio}
      title="No stations yet"
      message="Add a station by its stream address, or bring a list from another player."
    >
      <Button label="Add station" icon={Plus} variant="filled" onPress={addStation} />
      <Button label="Import M3U or PLS" icon={Import} onPress={importStations} />
    </EmptyState>
  );

  return (
    <Screen
      title="Radio"
      actions={
        <>
          <IconButton icon={Import} label="Import stations" onPress={importStations} />
          <IconButton icon={Plus} label="New station" onPress={addStation} />
        </>
      }
    >
      <QueryView query={hasStations}>
        {(isPopulated) => (isPopulated ? <StationBrowser /> : emptyState)}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.page },
  searchRow: { flexDirection: 'row' },
});
