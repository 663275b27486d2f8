import {
  planTrip,
  removeTripAlbum,
  sumTripAlbums,
  swapTripAlbum,
  type TripAlbum,
  type TripPlan,
  type TripProposal,
  type TripTarget,
} from '@linnet/core/transfers';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Plane from 'lucide-react-native/icons/plane';
import { useId, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { confirmMobileData } from '../../../components/downloads/keepActions';
import { joinDetails } from '../../../components/items/itemLabels';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Notice } from '../../../components/ui/Notice';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { ScreenFooter } from '../../../components/ui/ScreenFooter';
import { Text } from '../../../components/ui/Text';
import { formatBytes, formatCount, formatTotalDuration } from '../../../messages/formatValues';
import { openScreen } from '../../../navigation/openScreen';
import { showToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { useCoreQuery } from '../../../stores/useCoreQuery';
import { spacing } from '../../../theme/tokens';
import { ProposedAlbumRow } from './ProposedAlbumRow';
import { getDefaultTarget, TripTargetPicker } from './TripTargetPicker';

function PlanFooter({
  albums,
  availableBytes,
}: {
  albums: TripAlbum[];
  availableBytes: number;
}): ReactNode {
  const core = useCore();
  const navigation = useNavigation();
  const { durationMs, byteCount } = sumTripAlbums(albums);
  const { mutate: fillTrip, isPending } = useMutation({
    async mutationFn() {
      const isCellularAllowed = await confirmMobileData(core, byteCount);
      await core.trips.fillTrip(
        albums.map(({ id }) => id),
        { isCellularAllowed },
      );
    },
    onSuccess: () => navigation.dispatch(StackActions.replace('Trip')),
  });
  return (
    <ScreenFooter>
      <View accessible style={styles.totals}>
        <Text variant="bodyStrong" isTabular>
          {joinDetails([formatTotalDuration(durationMs), formatBytes(byteCount)])}
        </Text>
        <Text
          variant="secondary"
          color="textSecondary"
        >{`${formatBytes(availableBytes)} free`}</Text>
      </View>
      <Button
        label={`Download ${formatCount(albums.length, 'album')}`}
        variant="filled"
        size="large"
        isBusy={isPending}
        isDisabled={albums.length === 0}
        onPress={fillTrip}
      />
    </ScreenFooter>
  );
}

function TripPlanner({ rankedAlbums, availableBytes }: TripProposal): ReactNode {
  const [target, setTarget] = useState(getDefaultTarget('hours'));
  const [editedPlan, setEditedPlan] = useState<TripPlan | null>(null);
  const plan = editedPlan ?? planTrip(rankedAlbums, target, availableBytes);

  function changeTarget(nextTarget: TripTarget): void {
    setTarget(nextTarget);
    setEditedPlan(null);
  }

  function swapAlbum(album: TripAlbum): void {
    const nextPlan = swapTripAlbum(plan, album);
    if (nextPlan) setEditedPlan(nextPlan);
    else showToast('No other album fits', { tone: 'info' });
  }

  return (
    <>
      <FlatList
        data={plan.albums}
        ListHeaderComponent={
          <>
            <TripTargetPicker target={target} onChange={changeTarget} />
            {plan.isLimitedByStorage && (
              <View style={styles.notice}>
                <Notice
                  icon={HardDrive}
                  message="This phone doesn’t have room for that much. Free up storage to take more."
                />
              </View>
            )}
          </>
        }
        renderItem={({ item }) => (
          <ProposedAlbumRow
            album={item}
            onSwap={() => swapAlbum(item)}
            onRemove={() => setEditedPlan(removeTripAlbum(plan, item.id))}
          />
        )}
        contentContainerStyle={styles.list}
      />
      <PlanFooter albums={plan.albums} availableBytes={availableBytes} />
    </>
  );
}

export function TripPlanScreen(): ReactNode {
  const query = useCoreQuery({
    key: ['tripProposal', useId()],
    // A proposal that changed while the user edits it would be confusing, so each visit loads once.
    topics: [],
    load: useCore().trips.proposeAlbums,
  });
  return (
    <Screen title="Fill for a trip">
      <QueryView query={query}>
        {(proposal) =>
          proposal.rankedAlbums.length > 0 ? (
            <TripPlanner {...proposal} />
          ) : (
            <EmptyState
              icon={Plane}
              title="Nothing left to pack"
              message="Every album in your library is already on this phone. Add a server’s folder to find more."
            >
              <Button label="Open servers" onPress={() => openScreen('Servers')} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.md },
  notice: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
