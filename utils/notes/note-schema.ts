import { z } from 'zod';

import { NOTE_LENGTH_LIMIT } from '@/constants/notes';

import { toTranslationKey } from '../locale/translation-key';

export const noteTextSchema = z.string().max(NOTE_LENGTH_LIMIT, toTranslationKey('notes.tooLong'));
