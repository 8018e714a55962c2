import { z } from 'zod';
import { instant, wallTime } from './fields';

/** An instant, or what the clocks show in the record's own time zone. */
export const moment = z.union([instant, wallTime], 'Choose a date and time');
