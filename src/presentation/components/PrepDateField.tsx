import { getRelativeDate } from '../../domain/prepDate';
import { Chip, ChipGroup } from './Chip';
import { DateField } from './DateField';
import { Column } from './Stack';
import { Text } from './Text';

const SHORTCUT_DAY_OFFSETS = { Today: 0, Tomorrow: 1 };

interface Props {
  value: string;
  onChange(date: string): void;
  error?: string;
}

/** The preparation date of food, with the two most common choices one tap away. */
export function PrepDateField(props: Props) {
  const today = getRelativeDate(0);
  return (
    <Column gap="xs">
      <DateField label="Preparation date" initialDate={today} minDate={today} {...props} />
      <ChipGroup>
        {Object.entries(SHORTCUT_DAY_OFFSETS).map(([label, dayOffset]) => (
          <Chip
            key={label}
            label={label}
            isSelected={props.value === getRelativeDate(dayOffset)}
            onPress={() => props.onChange(getRelativeDate(dayOffset))}
          />
        ))}
      </ChipGroup>
      <Text variant="small" color="textMuted">
        We pause the listing once this day has passed.
      </Text>
    </Column>
  );
}
