import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { requestConfirmation } from '../components/ui/requestConfirmation';

/** Asks before the Back button or gesture closes a form while `hasUnsavedChanges` is true. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void requestConfirmation({
      title: 'Discard changes?',
      message: 'What you typed hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
