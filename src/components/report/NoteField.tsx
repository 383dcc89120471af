import { MAX_NOTE_LENGTH } from '../../domain/report';
import { useI18n } from '../../i18n/I18nContext';
import { TextField } from '../ui/TextField';

export function NoteField({ value, onChange }: { value: string; onChange(note: string): void }) {
  const { t } = useI18n();
  return (
    <TextField
      multiline
      label={t('report.note')}
      placeholder={t('report.notePlaceholder')}
      maxLength={MAX_NOTE_LENGTH}
      error={
        value.length >= MAX_NOTE_LENGTH
          ? t('validation.tooLong', { max: MAX_NOTE_LENGTH })
          : undefined
      }
      value={value}
      onChangeText={onChange}
    />
  );
}
