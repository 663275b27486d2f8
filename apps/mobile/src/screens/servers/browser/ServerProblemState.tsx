import { getErrorCode } from '@linnet/core/errors';
import type { WebDavServer } from '@linnet/core/sources';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { useServerCondition, type ServerProblem } from '../serverCondition';
import { useServerRecovery } from '../useServerRecovery';

interface ServerProblemStateProps {
  server: WebDavServer;
  problem: ServerProblem;
  /** Null when background work found the problem, which never opens a dialog. */
  listingError: unknown;
}

export function ServerProblemState({
  server,
  problem,
  listingError,
}: ServerProblemStateProps): ReactNode {
  const navigation = useNavigation();
  const { icon, tone } = useServerCondition(server);
  const { recoverServer, isRecovering } = useServerRecovery(server);

  useEffect(() => {
    const needsUserAction = ['auth_failed', 'certificate_changed'].includes(
      getErrorCode(listingError),
    );
    if (needsUserAction && navigation.isFocused()) recoverServer();
  }, [listingError, navigation, recoverServer]);

  return (
    <EmptyState icon={icon} tone={tone} title={problem.title} message={problem.message}>
      {problem.actionLabel !== null && (
        <Button
          label={problem.actionLabel}
          variant="filled"
          isBusy={isRecovering}
          onPress={recoverServer}
        />
      )}
    </EmptyState>
  );
}
