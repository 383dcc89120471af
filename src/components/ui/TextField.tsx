import { useState, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook, useTheme } from '../../theme/ThemeContext';
import { GAP, RADIUS, SPACING } from '../../theme/tokens';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Replaces the visible label, which becomes the placeholder. */
  icon?: IconName;
  unit?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  onBlur?(): void;
}

export function ErrorText({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="captionStrong" color="redText">
      {message}
    </Text>
  );
}

export function TextField({
  label,
  icon,
  unit,
  error,
  style,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      {!icon && (
        <Text variant="captionStrong" color="textSubtle">
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
        {icon && <Icon name={icon} size={18} color="textSubtle" />}
        <TextInput
          aria-label={label}
          placeholder={icon && label}
          placeholderTextColor={colors.textSubtle}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {unit ? (
          <Text variant="captionStrong" color="textSubtle">
            {unit}
          </Text>
        ) : null}
      </View>
      <ErrorText message={error} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, textStyles, outline }) => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: GAP,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...outline,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.redFill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.bodyStrong.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 68, paddingVertical: GAP, textAlignVertical: 'top' },
}));
