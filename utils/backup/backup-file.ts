import { z } from 'zod';

import {
  BACKUP_SIGNATURE,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  RECORD_KINDS,
} from '@/constants/backup';
import type { Backup, BackupProblem, BackupRecords, RecordCounts } from '@/types/backup';

import { backupHeaderSchema, backupSchema } from './backup-schema';
import { findConflict } from './find-conflict';

interface Refusal {
  readonly status: 'refused';
  readonly problem: BackupProblem;
}

export type ParseResult = { readonly status: 'valid'; readonly backup: Backup } | Refusal;
type SerializeResult = { readonly status: 'valid'; readonly text: string } | Refusal;

const MAX_RECORD_NAME_LENGTH = 40;

export function createRefusal(problem: BackupProblem): Refusal {
  return { status: 'refused', problem };
}

function getValueAtPath(root: unknown, path: readonly PropertyKey[]): unknown {
  return path.reduce<unknown>((value, key) => Reflect.get(Object(value), key), root);
}

function refuseRecord(
  cause: 'invalidValue' | 'duplicate' | 'missingMarker',
  content: unknown,
  path: readonly PropertyKey[],
): Refusal {
  const recordName = ['name', 'date', 'countryCode']
    .map((field) => getValueAtPath(content, [...path.slice(0, 2), field]))
    .find((value): value is string => typeof value === 'string' && value.trim() !== '');
  return createRefusal({
    cause,
    path: z.core.toDotPath(path),
    recordName: recordName?.slice(0, MAX_RECORD_NAME_LENGTH) ?? null,
  });
}

function validateContent(content: unknown): ParseResult {
  const header = backupHeaderSchema.safeParse(content);
  if (!header.success) return createRefusal({ cause: 'notBackup' });
  if (header.data.version > BACKUP_VERSION) return createRefusal({ cause: 'newer' });

  const { success, data, error } = backupSchema.safeParse(content);
  if (!success) return refuseRecord('invalidValue', content, error.issues[0]?.path ?? []);

  const conflict = findConflict(data);
  if (conflict) return refuseRecord(conflict.cause, content, [conflict.kind, conflict.index]);
  return { status: 'valid', backup: data };
}

export function parseBackup(text: string): ParseResult {
  // `trim` also removes a byte order mark, which `JSON.parse` rejects.
  const json = text.trim();
  if (json === '') return createRefusal({ cause: 'empty' });

  let content: unknown;
  try {
    content = JSON.parse(json);
  } catch {
    return createRefusal({ cause: json.startsWith('{') ? 'damaged' : 'notBackup' });
  }
  return validateContent(content);
}

/** Refuses what a restore would refuse. */
export function serializeBackup(backup: Backup, maxBytes = MAX_BACKUP_BYTES): SerializeResult {
  const content = { format: BACKUP_SIGNATURE, version: BACKUP_VERSION, ...backup };
  const result = validateContent(content);
  if (result.status === 'refused') return result;

  const text = JSON.stringify(content);
  if (new TextEncoder().encode(text).length > maxBytes) return createRefusal({ cause: 'tooLarge' });
  return { status: 'valid', text };
}

export function countRecords(records: BackupRecords): RecordCounts {
  const entries = RECORD_KINDS.map((kind) => [kind, records[kind].length]);
  return Object.fromEntries(entries);
}
