import type { ReactNode } from 'react';
import { Sheet } from '../../components/ui/Sheet';
import { EqualizerSection } from './EqualizerSection';
import { LevelingSection } from './LevelingSection';

export function SoundSheet(): ReactNode {
  return (
    <Sheet title="Sound">
      <EqualizerSection />
      <LevelingSection />
    </Sheet>
  );
}
