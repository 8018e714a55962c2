import { countdownOf, minutesUntil } from '@club/core/races/races';
import type { ReactElement } from 'react';
import { useClock } from '@/account';
import { counted, Row, Text, type Tone } from '@/ui';

const UNITS = { days: 'day', hours: 'hour', minutes: 'minute' } as const;

/** Days, hours and minutes to an instant, and nothing from then on. */
export function Countdown({
  to,
  tone = 'text',
  large,
}: {
  to: string;
  tone?: Tone;
  large?: boolean;
}): ReactElement | null {
  const minutes = useClock((nowMs) => minutesUntil(to, nowMs));
  if (minutes === null) return null;
  const left = countdownOf(minutes);
  const parts = (['days', 'hours', 'minutes'] as const).map((name) => ({
    name,
    value: left[name],
    spoken: counted(left[name], UNITS[name]),
    unit: name === 'minutes' ? 'min' : left[name] === 1 ? UNITS[name] : name,
  }));
  return (
    <Row wrap gap="l" accessible role="timer" aria-label={`Starts in ${parts.map((part) => part.spoken).join(', ')}`}>
      {parts.map(({ name, value, unit }) => (
        <Text key={name} variant={large ? 'hero' : 'figure'} tone={tone}>
          {value}
          <Text variant="label" tone={tone === 'onSolid' ? tone : 'muted'}>{` ${unit}`}</Text>
        </Text>
      ))}
    </Row>
  );
}
