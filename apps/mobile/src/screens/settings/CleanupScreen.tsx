import type { CleanupResult } from '@linnet/core/scanner';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { Screen } from '../../components/ui/Screen';
import { formatInteger } from '../../messages/formatValues';
import { useCore } from '../../stores/useCore';
import { usePalette } from '../../theme/ThemeContext';
import { CleanupReview } from './CleanupReview';

function CleanupSteps(): ReactNode {
  const { cleanup } = useCore();
  const navigation = useNavigation();
  const palette = usePalette();
  const [result, setResult] = useState<CleanupResult | null>(null);
  const {
    mutate: checkSources,
    data: warnings,
    error,
  } = useMutation({
    mutationFn: cleanup.checkSources,
    // The screen shows the error, so it needs no toast.
    onError: undefined,
  });
  useEffect(() => checkSources(), [checkSources]);

  if (result) {
    return (
      <EmptyState
        icon={Check}
        title={`${formatInteger(result.removedCount)} removed, ${formatInteger(result.keptCount)} kept`}
        message={
          result.keptCount > 0
            ? 'Kept songs stay in your favorites and playlists, and play again when their files return.'
            : 'Your library lists only songs that have a file.'
        }
      >
        <Button label="Done" variant="filled" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  if (error)
    return (
      <ErrorState title="Your library couldn’t be checked" error={error} onRetry={checkSources} />
    );
  if (warnings) return <CleanupReview warnings={warnings} onFinish={setResult} />;
  return (
    <EmptyState
      icon={ScanSearch}
      title="Checking your music"
      message="Linnet looks for each file again before anything is removed."
    >
      <ActivityIndicator aria-label="Checking" color={palette.accentText} />
    </EmptyState>
  );
}

export function CleanupScreen(): ReactNode {
  return (
    <Screen title="Cleanup">
      <CleanupSteps />
    </Screen>
  );
}
