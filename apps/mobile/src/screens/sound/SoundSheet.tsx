import type { ReactNode } from 'react';
import { Sheet } from '../../components/ui/Sheet';
import { EqualizerSection } from './EqualizerSection';
import { LevelingSection } from './LevelingSection';
import { SpeedSection } from './SpeedSection';

export function SoundSheet(): ReactNode {
  return (
    <Sheet title="Sound">
      <EqualizerSection />
      <LevelingSection />
      <SpeedSection />
    </Sheet>
  );
}
