import type { ReactNode } from 'react';
import { openOverlay } from '../../stores/overlayStore';
import { Dialog } from './Dialog';
import { useOverlay } from './useOverlay';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shown below the message. */
  children?: ReactNode;
}

interface ConfirmationDialogProps extends Confirmation {
  onConfirm: () => void;
}

function ConfirmationDialog({
  confirmLabel,
  isDestructive,
  onConfirm,
  ...dialogProps
}: ConfirmationDialogProps): ReactNode {
  const { close } = useOverlay();
  function confirmAndClose(): void {
    onConfirm();
    close();
  }
  const variant = isDestructive ? 'destructive' : 'filled';
  return (
    <Dialog
      {...dialogProps}
      confirmButton={{ label: confirmLabel, variant, onPress: confirmAndClose }}
    />
  );
}

/** Opens a dialog, and resolves with whether the user confirmed it. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    openOverlay(<ConfirmationDialog {...confirmation} onConfirm={() => resolve(true)} />, () =>
      resolve(false),
    );
  });
}
