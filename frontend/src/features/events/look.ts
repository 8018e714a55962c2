import type { Day } from '@club/core/calendar/days';
import type { ClubEvent } from '@club/core/contract/events';
import { formatWallTime, type Hue, type IconName } from '@/ui';

export const EVENT_LOOK: Record<ClubEvent['type'], { label: string; icon: IconName; hue: Hue }> = {
  meeting: { label: 'Meeting', icon: 'people-outline', hue: 'blue' },
  camp: { label: 'Camp', icon: 'bonfire-outline', hue: 'teal' },
};

export const SCOPES = [
  { value: 'one', label: 'Only this week' },
  { value: 'following', label: 'This and later weeks' },
] as const;

/** `Tue 12 Jan, 18:30–20:00`, with both days where they differ. */
export const formatSpan = ({ startWallTime, endWallTime, firstDay, lastDay }: ClubEvent, today: Day): string =>
  formatWallTime(startWallTime, today) +
  (firstDay === lastDay ? `–${endWallTime.slice(11)}` : ` – ${formatWallTime(endWallTime, today)}`);
