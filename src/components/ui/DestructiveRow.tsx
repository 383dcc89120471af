import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { Row } from './Row';
import { useAction } from '../../hooks/useAction';

interface DestructiveRowProps {
  label: string;
  message: string;
  confirmLabel: string;
  onConfirm(): Promise<void>;
}

/** A row that deletes something after a confirmation. */
export function DestructiveRow({ label, message, confirmLabel, onConfirm }: DestructiveRowProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [confirmDeletion, isDeleting] = useAction(() =>
    onConfirm().then(() => setIsConfirming(false)),
  );
  return (
    <>
      <Row isDestructive icon="trash-outline" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={label}
          message={message}
          confirmLabel={confirmLabel}
          isBusy={isDeleting}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
