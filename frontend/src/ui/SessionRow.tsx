import type { SessionSummary } from '@club/core/contract/sessions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { RowCard, type ListRowProps } from './Card';
import { dotted, formatDistance, formatDuration, formatNumber } from './format';
import { SportTile } from './Icon';

type Shown = Pick<SessionSummary, 'id' | 'sport' | 'title' | 'durationSec' | 'distanceM' | 'tss'>;

/** A completed session in a list. It opens Session detail. */
export function SessionRow({
  session,
  when,
  ...row
}: Partial<ListRowProps> & { session: Shown; when?: string }): ReactElement {
  const navigation = useNavigation();
  const { id, sport, title, durationSec, distanceM, tss } = session;
  const meta = dotted(
    when,
    formatDuration(durationSec),
    distanceM > 0 && formatDistance(distanceM, sport),
    tss > 0 && `Load ${formatNumber(tss)}`,
  );
  return (
    <RowCard
      leading={<SportTile sport={sport} />}
      title={title}
      meta={meta}
      onPress={() => navigation.navigate('Session', { id })}
      {...row}
    />
  );
}
