import { getErrorCode } from '@linnet/core/errors';
import type { PlaylistSummary, SmartRules } from '@linnet/core/playlists';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { describeError } from '../../../messages/getErrorMessage';
import { showErrorToast } from '../../../stores/toasts';
import { useCore } from '../../../stores/useCore';
import {
  createSmartDraft,
  parseSmartDraft,
  type ConditionDraft,
  type SmartDraft,
} from './ruleDrafts';

export interface SmartPlaylistForm {
  draft: SmartDraft;
  /** The complete parts of `draft`. */
  rules: SmartRules;
  /** True from an attempt to save until the user adds a rule. */
  showsErrors: boolean;
  ruleError: string | null;
  nameError: string | null;
  isSaving: boolean;
  updateDraft: (changes: Partial<SmartDraft>) => void;
  updateCondition: (key: number, changes: Partial<ConditionDraft>) => void;
  submitForm: () => void;
}

function findRuleError(draft: SmartDraft, rules: SmartRules): string | null {
  if (rules.conditions.length < draft.conditions.length) return 'Finish the marked rule';
  return draft.limitText !== null && rules.limit === null ? 'Enter a limit' : null;
}

/** `playlist` is null for a new one, which opens once it is saved. */
export function useSmartPlaylistForm(
  playlist: PlaylistSummary | null,
  onNameRejected: () => void,
): SmartPlaylistForm {
  const { playlists } = useCore();
  const navigation = useNavigation();
  const [initialDraft] = useState(() =>
    createSmartDraft(playlist?.name ?? '', playlist?.smartRules ?? {}),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [showsErrors, setShowsErrors] = useState(false);
  const [nameError, setNameError] = useState<string | null>(null);
  const rules = parseSmartDraft(draft);
  const ruleError = findRuleError(draft, rules);
  const save = useMutation({
    async mutationFn() {
      if (!playlist) {
        const playlistId = await playlists.createSmartPlaylist(draft.name, rules);
        return StackActions.replace('Playlist', { playlistId });
      }
      await playlists.updateSmartPlaylist(playlist.id, draft.name, rules);
      return StackActions.pop();
    },
    onError(error) {
      if (getErrorCode(error) !== 'playlist_name_invalid') {
        showErrorToast(error);
        return;
      }
      setNameError(describeError(error));
      onNameRejected();
    },
  });
  useDiscardConfirmation(draft !== initialDraft && !save.isSuccess);
  // The screen can close only after the render that ends the discard confirmation.
  useEffect(() => {
    if (save.data) navigation.dispatch(save.data);
  }, [navigation, save.data]);

  function submitForm(): void {
    setShowsErrors(true);
    if (ruleError === null) save.mutate();
  }

  return {
    draft,
    rules,
    showsErrors,
    ruleError: showsErrors ? ruleError : null,
    nameError,
    isSaving: save.isPending || save.isSuccess,
    submitForm,
    updateDraft(changes) {
      setDraft((current) => ({ ...current, ...changes }));
      if (changes.name !== undefined) setNameError(null);
      if ((changes.conditions?.length ?? 0) > draft.conditions.length) setShowsErrors(false);
    },
    updateCondition: (key, changes) =>
      setDraft((current) => ({
        ...current,
        conditions: current.conditions.map((condition) =>
          condition.key === key ? { ...condition, ...changes } : condition,
        ),
      })),
  };
}
