import type { RecordedLeg } from '@club/core/training/recorded-leg';
import { isOnBike, type Sport } from '@club/core/training/sports';

/** The first that matches counts. They cover FIT's sports and sub-sports, TCX's sports and the types that apps put in GPX. */
const PATTERNS: [Sport, RegExp][] = [
  ['other', /motor|water ?ski|wheelchair|snowmobil/],
  ['transition', /transition/],
  ['swim', /swim(?! run)/],
  ['alpine', /alpine|snowboard|downhill ski|resort/],
  ['ski', /cross ?country ?ski|nordic ?ski|roller ?ski|skate ski|xc ?ski|back ?country ?ski|ski ?tour|^ski/],
  ['enduro', /enduro|(cycl|bik).*downhill|downhill bik/],
  ['mtb', /mtb|mountain ?bik|(cycl|bik).*mountain/],
  ['bike', /cycl|bik|ride|\bspin/],
  ['run', /run|jog|treadmill/],
  ['strength', /strength|weight ?training/],
  ['other', /walk|hik|row|yoga|paddl|kayak|skat|climb|elliptical|cardio/],
];

type NamedSport = Pick<RecordedLeg, 'sport' | 'indoor' | 'ebike' | 'liftServed'>;

/** The sport and flags that a file's words for its activity stand for. `otherwise` is for words not known here. */
export function namedSport(name: string, otherwise: Sport | null = null): NamedSport {
  const words = name.slice(0, 100).toLowerCase().replace(/[_-]/g, ' ');
  // Ski touring and split-boarding are climbed on foot.
  const isTour = /(ski|snowboard).*backcountry/.test(words);
  const sport = isTour ? 'ski' : (PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? otherwise);
  const onBike = sport !== null && isOnBike(sport);
  return {
    sport,
    indoor: /indoor|virtual|treadmill|\bspin|lap swim|pool|fitness equipment/.test(words),
    ebike: onBike && /\be ?(bik|mountain|mtb|enduro)/.test(words),
    liftServed: onBike && words.includes('downhill'),
  };
}
