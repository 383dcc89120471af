import { useFormContext, useFormState, type FieldValues } from 'react-hook-form';

import { useAction } from '../../hooks/useAction';
import { useI18n } from '../../i18n/I18nContext';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/TextField';

interface SubmitButtonProps<ValidValues> {
  label: string;
  /** Must leave the screen once it has saved. */
  onValid(values: ValidValues): Promise<void>;
}

/** Submits the surrounding form once, and points to errors that may have scrolled out of view. */
export function SubmitButton<ValidValues>({ label, onValid }: SubmitButtonProps<ValidValues>) {
  const { t } = useI18n();
  const { handleSubmit } = useFormContext<FieldValues, unknown, ValidValues>();
  const { errors, isSubmitted, isSubmitSuccessful } = useFormState();
  const [submitForm, isSubmitting] = useAction(() => handleSubmit(onValid)());
  const hasErrors = isSubmitted && Object.keys(errors).length > 0;
  return (
    <>
      <ErrorText message={hasErrors ? t('validation.fixErrors') : undefined} />
      <Button label={label} isBusy={isSubmitting || isSubmitSuccessful} onPress={submitForm} />
    </>
  );
}
