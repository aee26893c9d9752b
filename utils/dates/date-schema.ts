import { z } from 'zod';

import { isSupportedDate } from './date-range';

export const isoDateSchema = z.iso.date().refine(isSupportedDate);
