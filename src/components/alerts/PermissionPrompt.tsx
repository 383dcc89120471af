import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useRuntime } from '../../hooks/useRuntime';
import { useI18n } from '../../i18n/I18nContext';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Illustration } from '../ui/Illustration';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** Shown while notifications are off. It explains them before the system asks. */
export function PermissionPrompt() {
  const { t } = useI18n();
  const { system } = useRuntime().services;
  const { permission, requestPermission } = useNotificationPermission();
  const [isExplaining, setIsExplaining] = useState(false);
  const [enableNotifications] = useAction(() => {
    setIsExplaining(false);
    return permission?.canAskAgain ? requestPermission() : system.openAppSettings();
  }, 'errors.openFailed');
  if (!permission || permission.isGranted) return null;

  return (
    <>
      <Banner
        icon="notifications-off-outline"
        message={t('permission.off')}
        action={{ label: t('permission.turnOn'), onPress: () => setIsExplaining(true) }}
      />
      {isExplaining && (
        <Sheet title={t('permission.title')} onClose={() => setIsExplaining(false)}>
          <Illustration icon="notifications-outline" />
          <Text color="textSubtle">{t('permission.explanation')}</Text>
          <Button
            label={t(permission.canAskAgain ? 'common.continue' : 'permission.openSettings')}
            onPress={enableNotifications}
          />
        </Sheet>
      )}
    </>
  );
}
