import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { SkeletonRows } from '../../components/ui/SkeletonRows';
import { formatInteger } from '../../messages/formatValues';
import { describeError } from '../../messages/getErrorMessage';
import {
  pickStationList,
  resetStationImport,
  useStationImportStore,
} from '../../stores/stationImportStore';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { ImportFileCard } from './ImportFileCard';
import { ImportPreview } from './ImportPreview';

function ImportStep(): ReactNode {
  const core = useCore();
  const state = useStationImportStore();

  if (state.step === 'ready') {
    return <ImportPreview fileName={state.fileName} preview={state.preview} />;
  }
  if (state.step === 'failed') {
    return (
      <EmptyState
        icon={FileX}
        tone="error"
        title={`“${state.fileName}” can’t be imported`}
        message={describeError(state.error)}
      >
        <Button
          label="Choose another file"
          variant="filled"
          onPress={() => void pickStationList(core).catch(showErrorToast)}
        />
      </EmptyState>
    );
  }

  const { doneCount = 0, totalCount = 0 } = state.progress ?? {};
  const position = state.progress
    ? ` ${formatInteger(doneCount)} of ${formatInteger(totalCount)}`
    : '';
  return (
    <>
      <ImportFileCard fileName={state.fileName} status={`Reading${position}…`}>
        <ProgressBar label="Reading the list" value={doneCount} maxValue={totalCount} />
      </ImportFileCard>
      <SkeletonRows />
    </>
  );
}

/** Shows the list that `pickStationList` has started to read. */
export function StationImportScreen(): ReactNode {
  useEffect(() => resetStationImport, []);
  return (
    <Screen title="Import stations">
      <ImportStep />
    </Screen>
  );
}
