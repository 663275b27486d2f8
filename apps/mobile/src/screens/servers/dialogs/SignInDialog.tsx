import { createServerDraft, type ConnectionPrompts, type WebDavServer } from '@linnet/core/sources';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../../components/ui/Dialog';
import { Notice } from '../../../components/ui/Notice';
import { useOverlay } from '../../../components/ui/useOverlay';
import { describeError } from '../../../messages/getErrorMessage';
import { openOverlay } from '../../../stores/overlayStore';
import { useCore } from '../../../stores/useCore';
import { CredentialFields } from '../form/CredentialFields';
import { isRestoredServer } from '../serverCondition';

interface SignInDialogProps {
  server: WebDavServer;
  prompts: ConnectionPrompts;
}

function SignInDialog({ server, prompts }: SignInDialogProps): ReactNode {
  const { servers } = useCore();
  const { close } = useOverlay();
  const [credentials, setCredentials] = useState({ username: server.username, password: '' });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const { mutate: signIn, isPending } = useMutation({
    mutationFn: () =>
      servers.editServer(server.id, { ...createServerDraft(server), ...credentials }, { prompts }),
    onMutate: () => setErrorMessage(null),
    onSuccess: close,
    onError: (error) => setErrorMessage(describeError(error)),
  });
  const isRestored = isRestoredServer(server);
  // An accidental empty attempt would count toward the server's lockout.
  const hasPassword = credentials.password !== '';

  return (
    <Dialog
      title={isRestored ? 'Sign in' : 'Sign in again'}
      message={
        isRestored
          ? `Enter your password for “${server.name}”.`
          : `“${server.name}” didn’t accept the saved password.`
      }
      confirmButton={{
        label: 'Sign in',
        isBusy: isPending,
        isDisabled: !hasPassword,
        onPress: signIn,
      }}
    >
      <CredentialFields
        {...credentials}
        onChange={(changes) => setCredentials((previous) => ({ ...previous, ...changes }))}
        onSubmit={() => {
          if (hasPassword) signIn();
        }}
        isReadOnly={isPending}
      />
      {errorMessage !== null && <Notice icon={CircleAlert} tone="error" message={errorMessage} />}
    </Dialog>
  );
}

export function openSignInDialog(server: WebDavServer, prompts: ConnectionPrompts): void {
  openOverlay(<SignInDialog server={server} prompts={prompts} />);
}
