import { getErrorCode } from '@linnet/core/errors';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useInlineError } from '../../hooks/useInlineError';
import { describeError } from '../../messages/getErrorMessage';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps): ReactNode {
  useInlineError(getErrorCode(error));
  return (
    <EmptyState icon={CircleAlert} tone="error" title={title} message={describeError(error)}>
      <Button label="Retry" variant="filled" onPress={onRetry} />
    </EmptyState>
  );
}
