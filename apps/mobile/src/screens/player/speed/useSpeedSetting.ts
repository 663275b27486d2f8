import type { SpeedSettings } from '@linnet/core/settings';
import { showErrorToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { useSettings } from '../../../stores/useSettings';

/** Returns "1×" or "1.25×". */
export function formatSpeed(speed: number): string {
  return `${speed}×`;
}

export function useSpeedSetting(
  settingKey: keyof SpeedSettings,
): [speed: number, saveSpeed: (speed: number) => void] {
  const { settings } = useCore();
  const speed = useSettings((state) => state[settingKey]);
  return [
    speed,
    (newSpeed) => void settings.updateSettings({ [settingKey]: newSpeed }).catch(showErrorToast),
  ];
}
