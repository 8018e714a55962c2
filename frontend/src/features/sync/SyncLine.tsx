import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useToday, useWallTime } from '@/account';
import { useReachable } from '@/api';
import { useOffline } from '@/offline';
import { counted, dotted, formatWallTime, HUES, Icon, SPACE, Text, tint, TOUCH, Touchable } from '@/ui';
import { WaitingSheet } from './WaitingSheet';

const SLOW_MS = 1000;

/** True once the condition has held for a moment, so that quick answers cause no flicker. */
function useLasting(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), SLOW_MS);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition]);
  return lasted;
}

function SlowSpinner(): ReactElement | false {
  const slow = useLasting(useIsFetching({ predicate: (query) => query.isActive() }) > 0);
  return (
    slow && (
      <View style={styles.spinner}>
        <ActivityIndicator aria-label="Updating" size={16} color={HUES.blue} />
      </View>
    )
  );
}

function useLastUpdate(): string | null {
  const [queries, today, wallTime] = [useQueryClient(), useToday(), useWallTime()];
  const newest = Math.max(
    0,
    ...queries
      .getQueryCache()
      .getAll()
      .map((query) => query.state.dataUpdatedAt),
  );
  return newest > 0 ? `updated ${formatWallTime(wallTime(newest), today).replace('Today, ', '')}` : null;
}

/** A quiet line above every screen, while the server is away or a write has been refused. */
export function SyncLine(): ReactElement {
  const [open, setOpen] = useState(false);
  const offline = !useReachable();
  const writes = useStore(useOffline().outbox.state, (state) => state.writes).filter((write) => !write.dropped);
  const refused = writes.filter((write) => write.refusal).length;
  const lastUpdate = useLastUpdate();
  const hue = refused > 0 ? 'red' : 'slate';
  const text = dotted(
    offline && 'Offline',
    offline && lastUpdate,
    writes.length > refused && `${writes.length - refused} waiting`,
    refused > 0 && `${counted(refused, 'item')} could not be saved`,
  );
  return (
    <>
      {(offline || refused > 0) && (
        <Touchable onPress={() => setOpen(true)} style={[styles.line, { backgroundColor: tint(hue) }]}>
          <Icon name={offline ? 'cloud-offline-outline' : 'alert-circle-outline'} tone={hue} size={16} />
          <Text variant="label" tone={hue}>
            {text}
          </Text>
        </Touchable>
      )}
      {!offline && <SlowSpinner />}
      {open && <WaitingSheet writes={writes} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.xl,
  },
  spinner: { height: 16, marginBottom: -16, top: 2, zIndex: 1, pointerEvents: 'none' },
});
