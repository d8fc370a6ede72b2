import type { JSX } from 'react';
import { ListCard } from './ListCard';
import { RadioRow } from './RadioRow';
import type { ChoiceProps } from './SegmentedControl';

export function RadioGroup<Value extends string>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: ChoiceProps<Value>): JSX.Element {
  return (
    <ListCard role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <RadioRow
          key={option}
          title={getOptionLabel(option)}
          isSelected={option === value}
          onSelect={() => onChange(option)}
        />
      ))}
    </ListCard>
  );
}
