import { addDays, type Day } from '@club/core/calendar/days';
import type { ReactElement } from 'react';
import { counted, Field, formatRange, IconButton, Row, Text } from '@/ui';

/** How many weeks in a row, from a Monday on. */
export function WeekCount({
  from,
  weeks,
  most,
  onChange,
}: {
  from: Day;
  weeks: number;
  most: number;
  onChange: (weeks: number) => void;
}): ReactElement {
  return (
    <Field label="For how long" hint={formatRange({ from, to: addDays(from, weeks * 7 - 1) })}>
      <Row between>
        <IconButton
          icon="remove"
          hue="blue"
          label="One week less"
          disabled={weeks <= 1}
          onPress={() => onChange(weeks - 1)}
        />
        <Text variant="heading" aria-live="polite">
          {counted(weeks, 'week')}
        </Text>
        <IconButton
          icon="add"
          hue="blue"
          label="One week more"
          disabled={weeks >= most}
          onPress={() => onChange(weeks + 1)}
        />
      </Row>
    </Field>
  );
}
