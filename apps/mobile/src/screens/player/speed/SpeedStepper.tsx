import { MAX_SPEED, MIN_SPEED, type SpeedSettings } from '@linnet/core/settings';
import type { ReactNode } from 'react';
import { Stepper } from '../../../components/ui/Stepper';
import { formatSpeed, useSpeedSetting } from './useSpeedSetting';

/** Counting whole steps keeps a speed such as 1.15 free of rounding errors. */
const STEPS_PER_UNIT = 20;
const LABELS = {
  musicSpeed: { label: 'Music', valueName: 'music speed' },
  audiobookSpeed: { label: 'Books and podcasts', valueName: 'book and podcast speed' },
};

export function SpeedStepper({ settingKey }: { settingKey: keyof SpeedSettings }): ReactNode {
  const [speed, saveSpeed] = useSpeedSetting(settingKey);
  return (
    <Stepper
      {...LABELS[settingKey]}
      valueText={formatSpeed(speed)}
      canLower={speed > MIN_SPEED}
      canRaise={speed < MAX_SPEED}
      onStep={(sign) => saveSpeed((Math.round(speed * STEPS_PER_UNIT) + sign) / STEPS_PER_UNIT)}
    />
  );
}
