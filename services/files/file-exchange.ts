type SharedFileType = 'json' | 'ics' | 'pdf';

export const MIME_TYPES: Readonly<Record<SharedFileType, string>> = {
  json: 'application/json',
  ics: 'text/calendar',
  pdf: 'application/pdf',
};

export interface TextFile {
  /** Without the extension, which follows from `type`. */
  readonly baseName: string;
  readonly type: SharedFileType;
  readonly text: string;
}

export interface PickedFile {
  readonly byteCount: number;
  /** Decodes as UTF-8. May reject for a binary file. */
  readonly readText: () => Promise<string>;
  /** Deletes the app's temporary copy, never the user's file. */
  readonly deleteCopy: () => void;
}

export interface FileExchange {
  /** Resolves when the share sheet closes. Neither platform reports whether the user cancelled. */
  readonly shareFile: (file: TextFile) => Promise<void>;
  /** Null when the user cancels. */
  readonly pickFile: () => Promise<PickedFile | null>;
}
