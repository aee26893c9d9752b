export const NOTE_LENGTH_LIMIT = 2000;
