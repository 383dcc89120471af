import type { TimePickerProps } from '../../core/device';
import { useRuntime } from '../../hooks/useRuntime';
import { useI18n } from '../../i18n/I18nContext';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';

interface TimeRowProps extends Pick<TimePickerProps, 'value' | 'onChange'> {
  label: string;
  icon?: IconName;
}

export function TimeRow({ label, icon = 'return-down-forward', value, onChange }: TimeRowProps) {
  const { lang } = useI18n();
  const { TimePicker } = useRuntime().services;
  return (
    <Row
      icon={icon}
      label={label}
      trailing={
        <TimePicker value={value} onChange={onChange} lang={lang} accessibilityLabel={label} />
      }
    />
  );
}
