import { climbOf } from './climb';
import type { Samples } from './samples';
import { summarise } from './series';
import type { Sport } from './sports';

const MOVING_MPS = 0.4;
const SLOWEST_RUN_MPS = 1.6;
const FASTEST_RUN_MPS = 5.3;
/** Nobody climbs this fast for a whole day without a lift. */
const LIFT_M_PER_HOUR = 1400;

export function guessSport({ t, speedMps, powerW, altM, distanceM }: Samples): Sport {
  const usualMps = summarise(speedMps, MOVING_MPS)?.mean ?? 0;
  if (usualMps === 0) return powerW ? 'bike' : 'other';
  const { gainM, lossM } = climbOf(altM);
  const isSteep = lossM > (summarise(distanceM)?.max ?? 0) / 15;
  if (!powerW && isSteep && Math.min(gainM, lossM) > (LIFT_M_PER_HOUR * t.length) / 3600) return 'alpine';
  if (usualMps > FASTEST_RUN_MPS) return 'bike';
  return usualMps >= SLOWEST_RUN_MPS ? 'run' : 'other';
}
