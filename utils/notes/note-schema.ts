import { z } from 'zod';

import { MAX_NOTE_LENGTH } from '@/constants/notes';

import { toTranslationKey } from '../locale/translation-key';

export const noteTextSchema = z.string().max(MAX_NOTE_LENGTH, toTranslationKey('notes.tooLong'));
