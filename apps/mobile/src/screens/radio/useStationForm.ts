import { getErrorCode, type ErrorCode } from '@linnet/core/errors';
import type { Station, StationInput } from '@linnet/core/radio';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAbortOnUnmount } from '../../hooks/useAbortOnUnmount';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { closeAllOverlays } from '../../stores/overlayStore';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';

interface StationFormState {
  input: StationInput;
  updateInput: (changes: Partial<StationInput>) => void;
  /** Closes the screen after a successful save. */
  saveStation: (options: { skipsProbe: boolean }) => void;
  isSaving: boolean;
  /** Why the last save failed. Cleared when the URL changes. */
  errorCode: ErrorCode | null;
}

/** `station` is null for a new station. */
export function useStationForm(station: Station | null): StationFormState {
  const { radio } = useCore();
  const navigation = useNavigation();
  const savedInput = { name: station?.name ?? '', url: station?.url ?? '' };
  const [input, setInput] = useState(savedInput);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  // A form that is discarded during the probe must not save when the probe ends.
  const createAbortSignal = useAbortOnUnmount();

  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn({ skipsProbe }: { skipsProbe: boolean }) {
      const options = { skipsProbe, signal: createAbortSignal() };
      return station
        ? radio.editStation(station.id, input, options)
        : radio.addStation(input, options);
    },
    onSuccess: ({ name }) => showToast(`“${name}” ${station ? 'saved' : 'added'}`),
    onError: (error) => setErrorCode(getErrorCode(error)),
  });

  const isEdited = input.name !== savedInput.name || input.url !== savedInput.url;
  useDiscardConfirmation(isEdited && !isSuccess);

  useEffect(() => {
    if (!isSuccess) return;
    closeAllOverlays();
    navigation.goBack();
  }, [isSuccess, navigation]);

  return {
    input,
    errorCode,
    isSaving: isPending,
    updateInput(changes) {
      setInput((previousInput) => ({ ...previousInput, ...changes }));
      if (changes.url !== undefined) setErrorCode(null);
    },
    saveStation(options) {
      Keyboard.dismiss();
      setErrorCode(null);
      mutate(options);
    },
  };
}
