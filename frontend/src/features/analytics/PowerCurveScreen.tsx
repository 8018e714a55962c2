import { addDays, daysBetween, lastDays, type Day, type DayRange } from '@club/core/calendar/days';
import { bestsApi, type CurveFilter, type CurvePeriod } from '@club/core/contract/bests';
import { day } from '@club/core/contract/fields';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useAthlete, useClub, useToday } from '@/account';
import { useRead } from '@/api';
import {
  Button,
  Card,
  Chips,
  DateInput,
  DetailScreen,
  EmptyState,
  Field,
  formatDate,
  Loaded,
  Panes,
  Row,
  Segmented,
  type Option,
} from '@/ui';
import { CurveCard, KeyBestsCard } from './CurveCard';
import { FtpOffer } from './FtpOffer';
import { MonthsCard } from './MonthsCard';

export const PERIODS: Option<CurvePeriod>[] = [
  { value: '42d', label: '42 days' },
  { value: '1y', label: '1 year' },
  { value: 'all', label: 'All time' },
];
export const UNITS = [
  { value: false, label: 'Watts' },
  { value: true, label: 'W/kg' },
];

type Period = CurvePeriod | 'dates';
type Against = Period | 'before' | 'none';

const OWN: Option<Period>[] = [...PERIODS, { value: 'dates', label: 'Dates' }];
const AGAINST: Option<Against>[] = [
  { value: 'none', label: 'Nothing' },
  { value: 'before', label: 'Period before' },
  ...OWN,
];
const KINDS: Option<CurveFilter['kind']>[] = [
  { value: 'cycling', label: 'All cycling' },
  { value: 'road', label: 'Road', sport: 'bike' },
  { value: 'offroad', label: 'MTB and enduro', sport: 'mtb' },
  { value: 'run', label: 'Running', sport: 'run' },
];
const PLACES: Option<CurveFilter['place']>[] = [
  { value: undefined, label: 'Anywhere' },
  { value: 'outdoor', label: 'Outdoor' },
  { value: 'indoor', label: 'Indoor' },
];

function RangeInputs({
  name,
  range,
  onChange,
}: {
  name: string;
  range: DayRange;
  onChange: (range: DayRange) => void;
}): ReactElement {
  return (
    <Row align="flex-start">
      <DateInput grow label={`${name} from`} value={range.from} onChange={(from) => onChange({ ...range, from })} />
      <DateInput
        grow
        label={`${name} to`}
        value={range.to}
        onChange={(to) => onChange({ ...range, to })}
        error={range.to < range.from ? 'Before the first day' : undefined}
      />
    </Row>
  );
}

const isWhole = ({ from, to }: DayRange): boolean => day.safeParse(from).success && day.safeParse(to).success;
const periodBefore = ({ from, to }: DayRange): DayRange =>
  lastDays(Math.max(1, daysBetween(from, to) + 1), addDays(from, -1));
const rangeOf = (period: Period, dates: DayRange, today: Day): DayRange =>
  period === 'dates' ? dates : lastDays(period === '42d' ? 42 : 365, today);
const nameOf = (period: Against, dates: DayRange): string =>
  period === 'dates'
    ? `${formatDate(dates.from)} – ${formatDate(dates.to)}`
    : AGAINST.find(({ value }) => value === period)!.label;

export function PowerCurveScreen(): ReactElement {
  const [navigation, athlete, today, { coaches }] = [useNavigation(), useAthlete(), useToday(), useClub()];
  const [period, setPeriod] = useState<Period>('42d');
  const [wanted, setAgainst] = useState<Against>('none');
  const [dates, setDates] = useState(lastDays(90, today));
  const [otherDates, setOtherDates] = useState(lastDays(90, addDays(today, -365)));
  const [filter, setFilter] = useState<CurveFilter>({ kind: 'cycling', perKg: false });

  const comparisons = AGAINST.filter(({ value }) =>
    value === 'before' ? period !== 'all' && isWhole(dates) : value !== period || value === 'dates',
  );
  const against = comparisons.some(({ value }) => value === wanted) ? wanted : 'none';
  // A date that is still being typed reads nothing.
  const inputFor = (which: Period, range: DayRange) =>
    which === 'dates' && !isWhole(range)
      ? null
      : { params: { id: athlete.id }, query: { ...filter, ...(which === 'dates' ? range : { period: which }) } };
  const otherInput =
    against === 'none'
      ? null
      : against === 'before'
        ? inputFor('dates', periodBefore(rangeOf(period, dates, today)))
        : inputFor(against, otherDates);
  const query = useRead(bestsApi.curve, inputFor(period, dates), { keepPrevious: true });
  const otherItems = useRead(bestsApi.curve, otherInput).data?.items;
  const compared = query.data?.items.length
    ? {
        label: nameOf(period, dates),
        curve: query.data,
        perKg: filter.perKg,
        other: otherItems ? { label: nameOf(against, otherDates), items: otherItems } : null,
      }
    : null;

  const curve = (
    <>
      <Segmented label="Period" options={OWN} value={period} onChange={setPeriod} />
      {period === 'dates' && <RangeInputs name="Period" range={dates} onChange={setDates} />}
      <Loaded query={query}>
        {() =>
          compared ? (
            <CurveCard {...compared} />
          ) : (
            <EmptyState
              icon="flash-outline"
              title="No power in this period"
              message="Choose a longer period or another filter, or upload a session from a power meter or smart trainer."
            >
              {period !== 'all' && <Button label="Show all time" onPress={() => setPeriod('all')} />}
            </EmptyState>
          )
        }
      </Loaded>
      <Card>
        <Segmented
          label="Unit"
          options={UNITS}
          value={filter.perKg}
          onChange={(perKg) => setFilter({ ...filter, perKg })}
        />
        <Field label="Compare with">
          <Chips label="Compare with" options={comparisons} value={against} onChange={setAgainst} />
        </Field>
        {against === 'dates' && <RangeInputs name="Compare" range={otherDates} onChange={setOtherDates} />}
        <Field label="Sessions">
          <Chips
            label="Sport"
            options={KINDS}
            value={filter.kind}
            onChange={(kind) => setFilter({ ...filter, kind })}
          />
          <Chips
            label="Place"
            options={PLACES}
            value={filter.place}
            onChange={(place) => setFilter({ ...filter, place })}
          />
        </Field>
      </Card>
    </>
  );
  const figures = (
    <>
      <FtpOffer athleteId={athlete.id} />
      {compared && <KeyBestsCard {...compared} />}
      <MonthsCard athleteId={athlete.id} filter={filter} />
      {coaches && (
        <Button icon="people-outline" label="Compare athletes" onPress={() => navigation.navigate('SquadPower')} />
      )}
    </>
  );
  return (
    <DetailScreen title={athlete.isMe ? 'Power curve' : `Power curve: ${athlete.name}`}>
      <Panes share={0.6} first={curve} second={figures} />
    </DetailScreen>
  );
}
