import { useController } from 'react-hook-form';
import { Platform } from 'react-native';

import { useI18n } from '../../i18n/I18nContext';
import type { Quantity } from '../../i18n/units';
import { layout } from '../ui/layout';
import { TextField, type TextFieldProps } from '../ui/TextField';

interface FormTextFieldProps extends TextFieldProps {
  /** The path of the value in the surrounding FormProvider. */
  name: string;
  /** The paths of other values whose validity depends on this one. */
  dependentNames?: string[];
}

// The decimal pad has no minus sign.
const SIGNED_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function FormTextField({ name, dependentNames, ...props }: FormTextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name, rules: { deps: dependentNames } });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
    />
  );
}

/** A number in the user's unit for `quantity`. It fills one column of a row. */
export function FormQuantityField({
  quantity,
  ...props
}: FormTextFieldProps & { quantity: Quantity }) {
  return (
    <FormTextField
      {...props}
      unit={useI18n().getUnit(quantity)}
      keyboardType={quantity === 'temperature' ? SIGNED_KEYBOARD : 'decimal-pad'}
      style={layout.fill}
    />
  );
}
