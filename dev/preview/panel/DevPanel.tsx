import type { ReactNode } from 'react';
import { callService } from '../deviceClient';
import type { PreviewHandle } from '../previewServices';
import { BillingSection } from './BillingSection';
import { MusicSection } from './MusicSection';
import { RadioSection } from './RadioSection';
import { ServerSection } from './ServerSection';

const radioOrigin = (await callService('demoRadio', 'getOrigin')) as string;

/** Controls for the fakes, shown beside the phone in a wide window. It is not part of the app. */
export function DevPanel(preview: PreviewHandle): ReactNode {
  return (
    <>
      <MusicSection {...preview} />
      <BillingSection {...preview} />
      <ServerSection {...preview} />
      <RadioSection {...preview} origin={radioOrigin} />
    </>
  );
}
