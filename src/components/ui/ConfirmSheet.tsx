import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useI18n } from '../../i18n/I18nContext';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isBusy,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useI18n();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="textSubtle">{message}</Text>
      <Button variant="destructive" label={confirmLabel} isBusy={isBusy} onPress={onConfirm} />
      <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
