import type { MixCover, MixSuggestion } from '@linnet/core/home';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Artwork } from '../../../components/Artwork';
import { CoverGradient } from '../../../components/collections/CoverGradient';
import { Icon } from '../../../components/ui/Icon';
import { ScalePressable } from '../../../components/ui/ScalePressable';
import { Text } from '../../../components/ui/Text';
import { useCore } from '../../../stores/useCore';
import { radius, spacing } from '../../../theme/tokens';
import { getMixLabels } from './mixLabels';
import { playMix } from './playMix';

export const MIX_CARD_WIDTH = 148;
export const MIX_CARD_ASPECT_RATIO = 0.86;
/** Fractions of the card's width. */
const FAN_HEIGHT_RATIO = 0.8;
const FRONT_COVER_RATIO = 0.5;
const BACK_COVER_RATIO = 0.39;
const BACK_COVER_OFFSET_RATIO = 0.19;
const BACK_COVER_DEGREES = 13;

interface FanCoverProps {
  /** Undefined gives a blank sleeve. */
  cover: MixCover | undefined;
  size: number;
  transform?: ViewStyle['transform'];
}

function FanCover({ cover, size, transform = [] }: FanCoverProps): ReactNode {
  return (
    <View style={[styles.cover, { width: size, height: size, transform }]}>
      {cover && <Artwork artworkPath={cover.artworkPath} name={cover.title} size={size} />}
    </View>
  );
}

function CoverFan({
  covers: [front, left, right = left],
  width,
}: {
  covers: MixCover[];
  width: number;
}): ReactNode {
  const backSize = Math.round(width * BACK_COVER_RATIO);
  const getTilt = (direction: number): ViewStyle['transform'] => [
    { translateX: direction * width * BACK_COVER_OFFSET_RATIO },
    { translateY: spacing.xs },
    { rotate: `${direction * BACK_COVER_DEGREES}deg` },
  ];

  return (
    <View style={[styles.fan, { height: Math.round(width * FAN_HEIGHT_RATIO) }]}>
      <FanCover cover={left} size={backSize} transform={getTilt(-1)} />
      <FanCover cover={right} size={backSize} transform={getTilt(1)} />
      <FanCover cover={front} size={Math.round(width * FRONT_COVER_RATIO)} />
    </View>
  );
}

/** Plays its mix with one tap. */
export function MixCard({ mix, width }: { mix: MixSuggestion; width: number }): ReactNode {
  const core = useCore();
  const { name, caption, queueTitle } = getMixLabels(mix);
  const [front] = mix.covers;

  return (
    <ScalePressable
      aria-label={`Play ${queueTitle}`}
      onPress={() => playMix(core, mix)}
      style={[styles.card, { width }]}
    >
      <CoverGradient artworkPath={front?.artworkPath ?? null} name={front?.title ?? name} />
      <CoverFan covers={mix.covers} width={width} />
      <View style={styles.labels}>
        <Text
          variant="title"
          color="buttonText"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.7}
        >
          {name}
        </Text>
        <View style={styles.caption}>
          <Icon icon={Play} size={10} color="buttonText" isFilled />
          <Text variant="caption" color="buttonText" numberOfLines={1} style={styles.captionText}>
            {caption}
          </Text>
        </View>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.lg },
  fan: { alignItems: 'center', justifyContent: 'center' },
  cover: {
    position: 'absolute',
    borderRadius: radius.sm,
    backgroundColor: 'rgba(255, 255, 255, 0.2)',
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
  },
  labels: { gap: 2, paddingLeft: spacing.md, paddingRight: spacing.sm, paddingBottom: spacing.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  captionText: { flex: 1 },
});
