import type { ScanProgress } from '@linnet/core/scanner';
import type { ReactNode } from 'react';
import { ProgressBar } from './ui/ProgressBar';

interface ScanProgressBarProps {
  progress: ScanProgress;
  height?: number;
}

export function ScanProgressBar({ progress, height }: ScanProgressBarProps): ReactNode {
  const { processedCount, totalCount, waitReason } = progress;
  // An indeterminate bar would keep moving while the scan waits.
  const maxValue = waitReason ? (totalCount ?? 0) : totalCount;
  return (
    <ProgressBar label="Scan progress" value={processedCount} maxValue={maxValue} height={height} />
  );
}
