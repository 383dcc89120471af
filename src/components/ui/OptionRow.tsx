import { useState } from 'react';

import type { IconName } from './Icon';
import { ChoiceRow, Row } from './Row';
import { RowGroup } from './RowGroup';
import type { ChoiceControlProps } from './SegmentedControl';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface OptionRowProps<Value> extends ChoiceControlProps<Value> {
  icon: IconName;
  /** Shown in the sheet, above the options. */
  explanation?: string;
}

/** A row that shows the current option and opens a sheet to choose another. */
export function OptionRow<Value>({
  icon,
  label,
  explanation,
  options,
  value,
  onChange,
}: OptionRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(nextValue: Value) {
    onChange(nextValue);
    setIsOpen(false);
  }

  return (
    <>
      <Row
        icon={icon}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {explanation && <Text color="textSubtle">{explanation}</Text>}
          <RowGroup>
            {options.map((option) => (
              <ChoiceRow
                key={String(option.value)}
                label={option.label}
                isChecked={option.value === value}
                onPress={() => selectValue(option.value)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
