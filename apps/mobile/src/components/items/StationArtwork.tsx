import Radio from 'lucide-react-native/icons/radio';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNativeUi } from '../../hooks/useNativeUi';
import { createCoverGradient } from '../../theme/coverColors';
import { getPlaceholderGradient } from '../../theme/placeholderGradients';
import { radius } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { getInitials } from './getInitials';

/** Fractions of the tile's size. */
const MAX_FONT_RATIO = 0.36;
const TEXT_WIDTH_RATIO = 1;
const LINE_HEIGHT_RATIO = 0.5;

interface StationArtworkProps {
  name: string;
  size: number;
  borderRadius?: number;
}

/** A tile with the station's initials. */
export function StationArtwork({
  name,
  size,
  borderRadius = radius.sm,
}: StationArtworkProps): ReactNode {
  const { LinearGradient } = useNativeUi();
  const colors = useMemo(() => createCoverGradient(getPlaceholderGradient(name)[0]), [name]);
  const initials = getInitials(name);
  const fontSize = size * Math.min(MAX_FONT_RATIO, TEXT_WIDTH_RATIO / initials.length);
  return (
    <View aria-hidden>
      <LinearGradient
        colors={colors}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.tile, { width: size, height: size, borderRadius }]}
      >
        {initials === '' ? (
          <Icon icon={Radio} size={fontSize} color="buttonText" />
        ) : (
          <Text
            variant="title"
            color="buttonText"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: size * LINE_HEIGHT_RATIO }}
          >
            {initials}
          </Text>
        )}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
