import AudioLines from 'lucide-react-native/icons/audio-lines';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { openOverlay } from '../../stores/overlayStore';
import { useSettings } from '../../stores/useSettings';
import { LEVELING_LABELS } from './levelingLabels';
import { SoundSheet } from './SoundSheet';
import { useEqualizerLabel } from './useEqualizerPreset';

/** The part of Settings that opens the Sound sheet. */
export function SoundSection(): ReactNode {
  const equalizerLabel = useEqualizerLabel();
  const levelingMode = useSettings((settings) => settings.levelingMode);
  const openSheet = (): void => openOverlay(<SoundSheet />);
  return (
    <View>
      <SectionHeader title="Sound" />
      <Card>
        <CardRow
          icon={SlidersVertical}
          title="Equalizer"
          subtitle={equalizerLabel}
          onPress={openSheet}
        />
        <CardRow
          icon={AudioLines}
          title="Volume leveling"
          subtitle={LEVELING_LABELS[levelingMode].name}
          onPress={openSheet}
        />
      </Card>
    </View>
  );
}
