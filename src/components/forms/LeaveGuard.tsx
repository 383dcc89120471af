import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { useI18n } from '../../i18n/I18nContext';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Asks before a changed form is left. A form that has saved leaves with `popTo`, which passes. */
export function LeaveGuard({ isDirty }: { isDirty: boolean }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('leaveGuard.title')}
      message={t('leaveGuard.message')}
      confirmLabel={t('leaveGuard.discard')}
      cancelLabel={t('leaveGuard.keepEditing')}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
