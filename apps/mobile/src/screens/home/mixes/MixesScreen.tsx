import type { HomeContent } from '@linnet/core/home';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkeletonGrid } from '../../../components/lists/PagedGrid';
import { GRID_GAP, useGridLayout } from '../../../components/lists/useGridLayout';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryView } from '../../../components/ui/QueryView';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { useHomeContent } from '../useHomeContent';
import { MixCard } from './MixCard';
import { getMixKey } from './mixLabels';

export function MixesScreen(): ReactNode {
  const query = useHomeContent();
  const { coverSize } = useGridLayout();

  function renderMixes({ mixes }: HomeContent): ReactNode {
    if (mixes.length === 0)
      return (
        <EmptyState
          icon={Shuffle}
          tone="neutral"
          title="No mixes right now"
          message="A mix needs at least two songs that can play."
        />
      );
    return (
      <ScrollContent>
        <View style={styles.grid}>
          {mixes.map((mix) => (
            <MixCard key={getMixKey(mix)} mix={mix} width={coverSize} />
          ))}
        </View>
      </ScrollContent>
    );
  }

  return (
    <Screen title="Mixes">
      <QueryView query={query} skeleton={<SkeletonGrid />}>
        {renderMixes}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GRID_GAP },
});
