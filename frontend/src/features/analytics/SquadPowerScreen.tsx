import { bestsApi, type CurvePeriod, type PowerRow } from '@club/core/contract/bests';
import { useQueries } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useClub, useGroups } from '@/account';
import { keyOf, useApi, useReadAll } from '@/api';
import {
  Card,
  Chips,
  DetailScreen,
  Divider,
  EmptyState,
  formatNumber,
  Icon,
  Loaded,
  Panes,
  Row,
  Segmented,
  Text,
  TOUCH,
  Touchable,
  type Hue,
} from '@/ui';
import { useCursor } from '@/ui/charts';
import { CurveChart, LinesReadout } from './CurveChart';
import { valueOf } from './effort';
import { KEY_OPTIONS } from './MonthsCard';
import { PERIODS, UNITS } from './PowerCurveScreen';

const OVERLAY_HUES: Hue[] = ['blue', 'orange', 'green', 'pink', 'violet', 'teal'];

function Overlay({
  athletes,
  period,
  perKg,
}: {
  athletes: PowerRow[];
  period: CurvePeriod;
  perKg: boolean;
}): ReactElement {
  const [api, cursor] = [useApi(), useCursor()];
  const inputs = athletes.map(({ userId }) => ({ params: { id: userId }, query: { period, perKg } }));
  const curves = useQueries({
    queries: inputs.map((input) => ({
      queryKey: keyOf(bestsApi.curve, input),
      queryFn: () => api.call(bestsApi.curve, input),
    })),
  });
  const [first, ...others] = athletes.map(({ name }, index) => ({
    label: name,
    hue: OVERLAY_HUES[index]!,
    values: curves[index]?.data?.items.map((best) => valueOf(best, perKg)) ?? [],
  }));
  return (
    <Card title="Curves side by side">
      {first ? (
        <>
          <CurveChart lines={[first, ...others]} cursor={cursor} perKg={perKg} />
          <LinesReadout lines={[first, ...others]} cursor={cursor} perKg={perKg} />
        </>
      ) : (
        <Text tone="muted">Tick up to {OVERLAY_HUES.length} athletes in the table.</Text>
      )}
    </Card>
  );
}

function Table({ rows, period, perKg }: { rows: PowerRow[]; period: CurvePeriod; perKg: boolean }): ReactElement {
  const [sortKey, setSortKey] = useState(3);
  const [ticked, setTicked] = useState<string[] | null>(null);
  const valuesOf = (row: PowerRow): (number | null)[] => (perKg ? row.wattsPerKg : row.watts);
  const sorted = rows
    .filter((row) => row.watts[0] !== null)
    .sort((a, b) => (valuesOf(b)[sortKey] ?? -1) - (valuesOf(a)[sortKey] ?? -1));
  const shown = (ticked ?? sorted.slice(0, 3).map(({ userId }) => userId)).flatMap(
    (id) => sorted.find(({ userId }) => userId === id) ?? [],
  );
  const toggle = (row: PowerRow): void =>
    setTicked(
      (shown.includes(row) ? shown.filter((each) => each !== row) : [...shown, row].slice(-OVERLAY_HUES.length)).map(
        ({ userId }) => userId,
      ),
    );
  if (sorted.length === 0)
    return (
      <EmptyState
        icon="flash-outline"
        title="Nobody here has power in this period"
        message="Choose a longer period or another group."
      />
    );
  const table = (
    <Card title="Five bests">
      <Segmented label="Sort by" options={KEY_OPTIONS} value={sortKey} onChange={setSortKey} />
      {sorted.map((row) => (
        <Touchable
          key={row.userId}
          role="checkbox"
          aria-checked={shown.includes(row)}
          onPress={() => toggle(row)}
          style={styles.row}
        >
          <Row gap="s">
            <Icon
              name={shown.includes(row) ? 'checkbox' : 'square-outline'}
              tone={OVERLAY_HUES[shown.indexOf(row)] ?? 'muted'}
            />
            <Text variant="strong" numberOfLines={1}>
              {row.name}
            </Text>
          </Row>
          <Row gap="none">
            {valuesOf(row).map((value, key) => (
              <Text
                key={key}
                centered
                variant={key === sortKey ? 'strong' : 'body'}
                tone={key === sortKey ? 'blue' : 'muted'}
                style={styles.cell}
              >
                {value === null ? '–' : formatNumber(value, perKg ? 2 : 0)}
              </Text>
            ))}
          </Row>
          <Divider />
        </Touchable>
      ))}
    </Card>
  );
  return <Panes first={<Overlay athletes={shown} period={period} perKg={perKg} />} second={table} />;
}

export function SquadPowerScreen(): ReactElement {
  const [period, setPeriod] = useState<CurvePeriod>('42d');
  const [perKg, setPerKg] = useState(true);
  const [groupId, setGroupId] = useState<string>();
  const groups = [
    { value: undefined, label: 'Whole club' },
    ...(useGroups().data ?? []).map(({ id, name }) => ({ value: id, label: name })),
  ];
  const query = useReadAll(
    bestsApi.table,
    { params: { id: useClub().id }, query: { period, groupId } },
    { keepPrevious: true },
  );
  return (
    <DetailScreen title="Squad power">
      <Chips scroll label="Group" options={groups} value={groupId} onChange={setGroupId} />
      <Panes
        first={<Segmented label="Period" options={PERIODS} value={period} onChange={setPeriod} />}
        second={<Segmented label="Unit" options={UNITS} value={perKg} onChange={setPerKg} />}
      />
      <Loaded query={query}>{(rows) => <Table rows={rows} period={period} perKg={perKg} />}</Loaded>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH, gap: 6 }, cell: { flex: 1 } });
