import { NO_GAUGE, type Gauge } from '@club/core/planning/targets';
import { stretchesOf, type Workout } from '@club/core/planning/workout';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HUES, ON_SOLID, type Hue } from '@/ui';

const HUE_FROM: [intensity: number, hue: Hue][] = [
  [1.05, 'red'],
  [0.95, 'orange'],
  [0.85, 'amber'],
  [0.74, 'green'],
];
const hueOf = (intensity: number): Hue => HUE_FROM.find(([from]) => intensity >= from)?.[1] ?? 'sky';

/** Above this many bars, the gaps between them would take the bars' room. */
const MOST_WITH_GAPS = 60;

/** A workout's steps as bars: as wide as they are long and as high as they are hard. The steps are listed in words too. */
export function StepProfile({
  workout,
  height,
  onSolid,
}: {
  workout: Workout & { gauge?: Gauge | null };
  height: number;
  onSolid?: boolean;
}): ReactElement | null {
  if (workout.blocks.length === 0) return null;
  const stretches = stretchesOf(workout, workout.gauge ?? NO_GAUGE);
  const top = Math.max(1, ...stretches.map((stretch) => stretch.intensity));
  return (
    <View aria-hidden style={[styles.profile, { height, gap: stretches.length > MOST_WITH_GAPS ? 0 : 1.5 }]}>
      {stretches.map(({ durationSec, intensity }, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { flex: durationSec, height: Math.max(3, (intensity / top) ** 1.5 * height) },
            onSolid
              ? { backgroundColor: ON_SOLID, opacity: intensity / top }
              : { backgroundColor: HUES[hueOf(intensity)] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { flexDirection: 'row', alignItems: 'flex-end', overflow: 'hidden' },
  bar: { borderTopLeftRadius: 3, borderTopRightRadius: 3 },
});
