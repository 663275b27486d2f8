import type { ReactNode } from 'react';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { usePlaybackProgress } from '../../stores/usePlayback';

/** About one step per point of the bar's width. A progress event within a step renders nothing. */
const STEP_COUNT = 300;

export function TrackProgressBar(): ReactNode {
  const step = usePlaybackProgress(({ positionMs, durationMs }) =>
    durationMs > 0 ? Math.round((positionMs / durationMs) * STEP_COUNT) : 0,
  );
  return <ProgressBar label="Song progress" value={step} maxValue={STEP_COUNT} height={2} />;
}
