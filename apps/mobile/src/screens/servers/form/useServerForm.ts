import { getErrorCode, type ErrorCode } from '@linnet/core/errors';
import {
  createServerDraft,
  extractUrlCredentials,
  findDraftError,
  getFailedStep,
  listDraftUrls,
  parseServerAddress,
  SOURCE_ROOT,
  validateServerDraft,
  type ServerDraft,
  type ServerDraftErrors,
  type SetupOptions,
  type WebDavServer,
} from '@linnet/core/sources';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAbortOnUnmount } from '../../../hooks/useAbortOnUnmount';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { closeAllOverlays } from '../../../stores/overlayStore';
import { showToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import { createConnectionPrompts } from '../dialogs/connectionPrompts';

const EMPTY_DRAFT: ServerDraft = {
  name: '',
  url: '',
  fallbackUrls: [],
  username: '',
  password: null,
};

export interface ServerFormState {
  draft: ServerDraft;
  updateDraft: (changes: Partial<Omit<ServerDraft, 'url' | 'fallbackUrls'>>) => void;
  /** The draft's addresses, in order of preference. */
  urls: string[];
  setUrls: (urls: string[]) => void;
  /** Null until the first submission or test. */
  fieldErrors: ServerDraftErrors | null;
  /** Tests the connection, saves the server and leaves the form. */
  submitDraft: () => void;
  testAddress: (index: number) => void;
  /** Returns null for an address that passed, and undefined for one that has not been tested. */
  getTestResult: (index: number) => ErrorCode | null | undefined;
  /** The address whose own test is running. */
  testedIndex: number | null;
  isSubmitting: boolean;
  isBusy: boolean;
  /** Why the last submission failed, unless an address's test result says so. */
  errorCode: ErrorCode | null;
}

function getResultKey(url = ''): string {
  return parseServerAddress(url)?.baseUrl ?? '';
}

function serializeDraft(draft: ServerDraft): string {
  return JSON.stringify([
    draft.name,
    draft.username,
    draft.password,
    listDraftUrls(draft).filter(Boolean),
  ]);
}

/** `server` is undefined for a new server. */
export function useServerForm(server: WebDavServer | undefined): ServerFormState {
  const { servers } = useCore();
  const navigation = useNavigation();
  const savedDraft = server ? createServerDraft(server) : EMPTY_DRAFT;
  const [draft, setDraft] = useState(savedDraft);
  const [prompts] = useState(createConnectionPrompts);
  const [showsFieldErrors, setShowsFieldErrors] = useState(false);
  const [testResults, setTestResults] = useState<Partial<Record<string, ErrorCode | null>>>({});
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const createAbortSignal = useAbortOnUnmount();
  const urls = listDraftUrls(draft);

  function setTestResult(baseUrl: string, result?: ErrorCode | null): void {
    setTestResults((results) => ({ ...results, [baseUrl]: result }));
  }

  function createOptions(): SetupOptions {
    return { prompts, signal: createAbortSignal(), onAddressTested: setTestResult };
  }

  function handleError(error: unknown): void {
    const code = getErrorCode(error);
    if (getFailedStep(code) === null) setErrorCode(code);
  }

  const submission = useMutation({
    mutationFn: (submittedDraft: ServerDraft) =>
      server
        ? servers.editServer(server.id, submittedDraft, createOptions())
        : servers.addServer(submittedDraft, createOptions()),
    onSuccess: ({ name }) => showToast(server ? `“${name}” saved` : `Connected to “${name}”`),
    onError: handleError,
  });
  const addressTest = useMutation({
    mutationFn: (test: { draft: ServerDraft; index: number }) =>
      servers.testAddress(server?.id ?? null, test.draft, createOptions()),
    onError: handleError,
  });

  const savedServer = submission.data;
  const isNewServer = server === undefined;
  useDiscardConfirmation(serializeDraft(draft) !== serializeDraft(savedDraft) && !savedServer);
  useEffect(() => {
    if (!savedServer) return;
    closeAllOverlays();
    const browserParams = { serverId: savedServer.id, ...SOURCE_ROOT };
    navigation.dispatch(
      isNewServer ? StackActions.replace('RemoteBrowser', browserParams) : StackActions.pop(),
    );
  }, [savedServer, isNewServer, navigation]);

  function finishEditing(): ServerDraft {
    const finishedDraft = extractUrlCredentials(draft);
    setDraft(finishedDraft);
    setShowsFieldErrors(true);
    setErrorCode(null);
    Keyboard.dismiss();
    return finishedDraft;
  }

  return {
    draft,
    urls,
    errorCode,
    fieldErrors: showsFieldErrors ? validateServerDraft(draft) : null,
    getTestResult: (index) => testResults[getResultKey(urls[index])],
    testedIndex: addressTest.isPending ? addressTest.variables.index : null,
    isSubmitting: submission.isPending,
    isBusy: submission.isPending || addressTest.isPending,

    updateDraft(changes) {
      if (changes.name === undefined) setTestResults({});
      setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
    },

    setUrls(newUrls) {
      const [url = '', ...fallbackUrls] = newUrls;
      // An address that is being typed is left alone until it is submitted.
      const isUrlPasted = Math.abs(newUrls.join('').length - urls.join('').length) > 1;
      setDraft((previousDraft) => {
        const newDraft = { ...previousDraft, url, fallbackUrls };
        return isUrlPasted ? extractUrlCredentials(newDraft) : newDraft;
      });
    },

    submitDraft() {
      const submittedDraft = finishEditing();
      setTestResults({});
      if (!findDraftError(submittedDraft)) submission.mutate(submittedDraft);
    },

    testAddress(index) {
      const testedDraft = { ...finishEditing(), url: urls[index] ?? '', fallbackUrls: [] };
      setTestResult(getResultKey(testedDraft.url));
      if (!findDraftError(testedDraft)) addressTest.mutate({ draft: testedDraft, index });
    },
  };
}
