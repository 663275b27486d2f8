import type { Core } from '@linnet/core';
import { getErrorCode } from '@linnet/core/errors';
import type { WebDavServer } from '@linnet/core/sources';
import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { createConnectionPrompts } from './dialogs/connectionPrompts';
import { openSignInDialog } from './dialogs/SignInDialog';
import { isRestoredServer } from './serverCondition';

interface ServerRecovery {
  /** Probes the server, then asks for the password or about the certificate if its status needs it. */
  recoverServer: () => void;
  isRecovering: boolean;
}

async function recoverServer({ servers }: Core, server: WebDavServer): Promise<void> {
  const prompts = createConnectionPrompts();
  const status = await servers.checkStatus(server.id);
  const needsNoPassword = isRestoredServer(server) && server.username === '';
  if (status === 'unreachable') {
    showToast(`“${server.name}” still can’t be reached`, { tone: 'info' });
  } else if (status === 'auth_failed' && !needsNoPassword) {
    openSignInDialog(server, prompts);
  } else if (status === 'cert_changed' || needsNoPassword) {
    await servers.reconnectServer(server.id, { prompts }).catch((error: unknown) => {
      const code = getErrorCode(error);
      // A reinstalled server can have a new password as well as a new certificate.
      if (code === 'auth_failed') openSignInDialog(server, prompts);
      else if (code !== 'certificate_untrusted') throw error;
    });
  }
}

export function useServerRecovery(server: WebDavServer): ServerRecovery {
  const core = useCore();
  const { mutate, isPending } = useMutation({ mutationFn: () => recoverServer(core, server) });
  return { recoverServer: mutate, isRecovering: isPending };
}
