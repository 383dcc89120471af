import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { Button } from './Button';
import { StackHeader } from './Header';
import { ScrollScreen } from './Screen';
import { useI18n } from '../../i18n/I18nContext';

interface ChooseFileScreenProps {
  title: string;
  /** Why the last file was refused. */
  errorMessage: string | null;
  isReading: boolean;
  onChoose(): void;
  children: ReactNode;
}

export function ChooseFileScreen({
  title,
  errorMessage,
  isReading,
  onChoose,
  children,
}: ChooseFileScreenProps) {
  const { t } = useI18n();
  return (
    <ScrollScreen
      header={<StackHeader title={title} />}
      footer={
        <Button
          icon="folder-open-outline"
          label={t('common.chooseFile')}
          isBusy={isReading}
          onPress={onChoose}
        />
      }
    >
      {errorMessage !== null && (
        <Banner tone="red" icon="alert-circle-outline" message={errorMessage} />
      )}
      {children}
    </ScrollScreen>
  );
}
