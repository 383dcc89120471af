import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useTheme } from '../../theme/ThemeContext';
import { GAP, RADIUS, SPACING } from '../../theme/tokens';

interface RowProps extends Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-checked' | 'aria-expanded'
> {
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a row that has `onPress`. */
  trailing?: ReactNode;
  isBusy?: boolean;
  isDestructive?: boolean;
}

export function Row({
  label,
  description,
  icon,
  leading,
  value,
  trailing,
  isBusy,
  isDestructive,
  ...touchableProps
}: RowProps) {
  const { colors } = useTheme();
  const chevron = touchableProps.onPress && (
    <Icon name="chevron-forward" size={18} color="textSubtle" />
  );
  const content = (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'redText' : 'accent'} /> : leading}
      <View style={layout.fill}>
        <View style={[layout.spreadRow, layout.wrap]}>
          <Text
            variant="bodyStrong"
            color={isDestructive ? 'redText' : 'text'}
            style={layout.shrink}
          >
            {label}
          </Text>
          {value ? (
            <Text color="textSubtle" style={layout.shrink}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="caption" color="textSubtle">
            {description}
          </Text>
        ) : null}
      </View>
      {isBusy ? <ActivityIndicator color={colors.accent} /> : (trailing ?? chevron)}
    </>
  );
  return touchableProps.onPress ? (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch, because a bare one is too small for a gloved thumb. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const indicator = (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.accent : colors.greyFill },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
    </View>
  );
  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      trailing={indicator}
      onPress={() => onChange(!isOn)}
    />
  );
}

const CHOICE_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceProps {
  role?: keyof typeof CHOICE_ICONS;
  isChecked: boolean;
}

export function ChoiceMark({ role = 'radio', isChecked }: ChoiceProps) {
  const { checked, unchecked } = CHOICE_ICONS[role];
  return (
    <Icon
      name={isChecked ? checked : unchecked}
      size={24}
      color={isChecked ? 'accent' : 'greyFill'}
    />
  );
}

export function ChoiceRow({
  role = 'radio',
  isChecked,
  ...rowProps
}: Omit<RowProps, 'role'> & ChoiceProps) {
  return (
    <Row
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      trailing={<ChoiceMark role={role} isChecked={isChecked} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  track: { width: 50, padding: 3, borderRadius: RADIUS.full },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.full },
});
