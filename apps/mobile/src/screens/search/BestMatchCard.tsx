import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardPlayButton } from '../../components/collections/CardPlayButton';
import { CoverGradient } from '../../components/collections/CoverGradient';
import { openItemMenu } from '../../components/items/ItemMenu';
import { playIfAvailable } from '../../components/items/playIfAvailable';
import { MenuButton } from '../../components/ui/MenuButton';
import { ScalePressable } from '../../components/ui/ScalePressable';
import { Text } from '../../components/ui/Text';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { radius, spacing } from '../../theme/tokens';
import {
  finishSearch,
  openResult,
  openResultMenu,
  playResult,
  type CollectionResult,
} from './resultActions';
import { getResultArtworkPath, ResultArtwork } from './ResultArtwork';
import type { ResultProps } from './ResultRow';
import { describeResult, SECTION_NOUNS } from './sectionLabels';

const ARTWORK_SIZE = 76;

/** A tap opens a collection or plays an item. */
export function BestMatchCard({ result, searchText, onPlayItem }: ResultProps): ReactNode {
  const core = useCore();

  function playMatch(): void {
    finishSearch(core, searchText);
    if ('item' in result)
      playIfAvailable(core, result.item, () => onPlayItem(result.item)).catch(showErrorToast);
    else playResult(core, result);
  }

  function openMatch(collection: CollectionResult): void {
    finishSearch(core, searchText);
    openResult(collection);
  }

  function openMenu(): void {
    if ('item' in result) openItemMenu(result.item);
    else openResultMenu(core, result);
  }

  return (
    <View role="region" aria-label="Best match" style={styles.card}>
      <CoverGradient artworkPath={getResultArtworkPath(result)} name={result.name} />
      <ScalePressable
        onPress={() => ('item' in result ? playMatch() : openMatch(result))}
        style={styles.summary}
      >
        <ResultArtwork result={result} size={ARTWORK_SIZE} borderRadius={radius.md} />
        <View style={styles.labels}>
          <Text variant="label" color="buttonText" style={styles.noun}>
            {SECTION_NOUNS[result.section]}
          </Text>
          <Text variant="title" color="buttonText" numberOfLines={2}>
            {result.name}
          </Text>
          <Text variant="secondary" color="buttonText" numberOfLines={1}>
            {describeResult(result)}
          </Text>
        </View>
      </ScalePressable>
      <View style={styles.buttons}>
        <MenuButton name={result.name} color="buttonText" onPress={openMenu} />
        <CardPlayButton name={result.name} size={36} onPress={playMatch} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    overflow: 'hidden',
    marginHorizontal: spacing.page,
    marginTop: spacing.sm,
    borderRadius: radius.xl,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    paddingRight: 0,
  },
  labels: { flex: 1, gap: 2 },
  noun: { letterSpacing: 0.6, textTransform: 'uppercase' },
  buttons: {
    justifyContent: 'space-between',
    padding: spacing.sm,
    paddingTop: spacing.xs,
    paddingLeft: spacing.xs,
  },
});
