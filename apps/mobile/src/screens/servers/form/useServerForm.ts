import { getErrorCode, type ErrorCode } from '@linnet/core/errors';
import {
  extractUrlCredentials,
  SOURCE_ROOT,
  validateServerDraft,
  type ServerDraft,
  type ServerDraftErrors,
  type WebDavServer,
} from '@linnet/core/sources';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useAbortOnUnmount } from '../../../hooks/useAbortOnUnmount';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { closeAllOverlays } from '../../../stores/overlayStore';
import { showToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { createConnectionPrompts } from '../dialogs/connectionPrompts';

interface ServerFormState {
  draft: ServerDraft;
  updateDraft: (changes: Partial<ServerDraft>) => void;
  /** Empty until the first submission. */
  fieldErrors: ServerDraftErrors;
  /** Tests the connection, saves the server and leaves the form. */
  submitDraft: () => void;
  isConnecting: boolean;
  /** Why the last connection test failed. */
  errorCode: ErrorCode | null;
}

/** `server` is undefined for a new server. */
export function useServerForm(server: WebDavServer | undefined): ServerFormState {
  const { servers } = useCore();
  const navigation = useNavigation();
  const savedDraft: ServerDraft = {
    name: server?.name ?? '',
    url: server?.baseUrl ?? '',
    username: server?.username ?? '',
    password: null,
  };
  const [draft, setDraft] = useState(savedDraft);
  const [prompts] = useState(createConnectionPrompts);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const createAbortSignal = useAbortOnUnmount();

  const {
    mutate,
    isPending,
    data: savedServer,
  } = useMutation({
    mutationFn(submittedDraft: ServerDraft) {
      const options = { prompts, signal: createAbortSignal() };
      return server
        ? servers.editServer(server.id, submittedDraft, options)
        : servers.addServer(submittedDraft, options);
    },
    onSuccess: ({ name }) => showToast(server ? `“${name}” saved` : `Connected to “${name}”`),
    onError: (error) => setErrorCode(getErrorCode(error)),
  });

  const isNewServer = server === undefined;
  useDiscardConfirmation(!shallow(draft, savedDraft) && !savedServer);
  useEffect(() => {
    if (!savedServer) return;
    closeAllOverlays();
    const browserParams = { serverId: savedServer.id, ...SOURCE_ROOT };
    navigation.dispatch(
      isNewServer ? StackActions.replace('RemoteBrowser', browserParams) : StackActions.pop(),
    );
  }, [savedServer, isNewServer, navigation]);

  return {
    draft,
    errorCode,
    fieldErrors: wasSubmitted ? validateServerDraft(draft) : {},
    isConnecting: isPending,
    updateDraft(changes) {
      setDraft((previousDraft) => {
        const newDraft = { ...previousDraft, ...changes };
        // An address that is being typed is left alone until it is submitted.
        const isUrlPasted = Math.abs(newDraft.url.length - previousDraft.url.length) > 1;
        return isUrlPasted ? extractUrlCredentials(newDraft) : newDraft;
      });
    },
    submitDraft() {
      const submittedDraft = extractUrlCredentials(draft);
      setDraft(submittedDraft);
      setWasSubmitted(true);
      setErrorCode(null);
      Keyboard.dismiss();
      if (!Object.values(validateServerDraft(submittedDraft)).some(Boolean)) mutate(submittedDraft);
    },
  };
}
