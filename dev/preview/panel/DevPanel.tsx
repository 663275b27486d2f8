import type { ReactNode } from 'react';
import type { PreviewHandle } from '../previewServices';
import { MusicSection } from './MusicSection';

/** Controls for the fakes, shown beside the phone in a wide window. It is not part of the app. */
export function DevPanel(preview: PreviewHandle): ReactNode {
  return <MusicSection {...preview} />;
}
