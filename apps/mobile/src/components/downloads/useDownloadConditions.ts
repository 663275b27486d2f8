import type { DownloadConditions } from '@linnet/core/transfers';
import { useStore } from 'zustand';
import { useCore } from '../../stores/useCore';
import { useSettings } from '../../stores/useSettings';

export function useDownloadConditions(): DownloadConditions {
  const { availability, network } = useCore();
  return {
    ...useStore(availability),
    isCellular: useStore(network, (state) => state.isCellular),
    areDownloadsPaused: useSettings((settings) => settings.areDownloadsPaused),
  };
}
