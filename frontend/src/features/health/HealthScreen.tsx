import { addDays, lastDays, type Day } from '@club/core/calendar/days';
import { healthApi, type CheckIn } from '@club/core/contract/health';
import { useState, type ReactElement } from 'react';
import { useMe, useMembers, useToday } from '@/account';
import { useRead } from '@/api';
import type { ScreenProps } from '@/navigation';
import { useQueue, type Pending } from '@/offline';
import {
  Badge,
  Button,
  Card,
  DetailScreen,
  formatDay,
  Loaded,
  MetricGrid,
  Note,
  Panes,
  Row,
  Segmented,
  Stepper,
  useWide,
} from '@/ui';
import { CheckInSheet } from './CheckInSheet';
import { IndicatorChart } from './IndicatorChart';
import { formatValue, INDICATORS } from './indicators';

const LONGEST_PERIOD = 90;
const PERIODS = [30, LONGEST_PERIOD].map((value) => ({ value, label: `${value} days` }));

type Days = Map<Day, CheckIn>;
type Write = Pending<typeof healthApi.put>;

function DayCard({ days, writes }: { days: Days; writes: Write[] }): ReactElement {
  const [today, wide] = [useToday(), useWide()];
  const [daysBack, setDaysBack] = useState(0);
  const [editing, setEditing] = useState<Day | null>(null);
  const date = addDays(today, -daysBack);
  const write = writes.findLast(({ input }) => input.params.date === date);
  const metrics = INDICATORS.map(({ key, label, unit }) => ({
    label,
    unit,
    value: formatValue(days.get(date)?.[key]),
  }));
  const step = (by: number): void => setDaysBack(Math.min(LONGEST_PERIOD - 1, daysBack - by));
  return (
    <Card>
      <Stepper title={formatDay(date, today)} unit="day" atEnd={daysBack === 0} onStep={step} />
      <MetricGrid metrics={metrics} columns={wide ? 4 : 2} />
      {write?.refusal && <Note hue="red" text={write.refusal} />}
      {write && !write.refusal && (
        <Row>
          <Badge dot label="Pending" hue="amber" />
        </Row>
      )}
      <Button kind="solid" label={days.has(date) ? 'Edit check-in' : 'Check in'} onPress={() => setEditing(date)} />
      {editing && <CheckInSheet date={editing} values={days.get(editing) ?? {}} onClose={() => setEditing(null)} />}
    </Card>
  );
}

function Charts({ days }: { days: Days }): ReactElement {
  const [period, setPeriod] = useState(30);
  const range = lastDays(period, useToday());
  const charts = INDICATORS.map((indicator) => (
    <IndicatorChart key={indicator.key} indicator={indicator} range={range} days={days} />
  ));
  return (
    <>
      <Segmented label="Period" options={PERIODS} value={period} onChange={setPeriod} />
      <Panes first={charts.slice(0, 2)} second={charts.slice(2)} />
    </>
  );
}

export function HealthScreen({ route: { params } }: ScreenProps<'Health'>): ReactElement {
  const me = useMe();
  const id = params?.athleteId ?? me.id;
  const isMe = id === me.id;
  const name = useMembers().data?.find((member) => member.userId === id)?.name;
  const query = useRead(healthApi.list, { params: { id }, query: { limit: 100 } });
  const { pending } = useQueue(healthApi.put);

  const days: Days = new Map(query.data?.items.map((entry) => [entry.date, entry]));
  for (const { input } of isMe ? pending : [])
    days.set(input.params.date, { ...days.get(input.params.date), ...input.body });

  const privacy = me.shareHealthWithCoaches ? 'Your coaches see these entries.' : 'Only you see these entries.';
  return (
    <DetailScreen title={isMe || !name ? 'Health' : `Health: ${name}`}>
      {isMe && <DayCard days={days} writes={pending} />}
      <Loaded query={query}>{() => <Charts days={days} />}</Loaded>
      {isMe && <Note hue="slate" icon="lock-closed-outline" text={`${privacy} You can change that in your profile.`} />}
    </DetailScreen>
  );
}
