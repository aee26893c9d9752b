export const MARKER_STYLES = ['fill', 'underline', 'dot', 'outline', 'strike'] as const;

export const MAX_MARKER_NAME_LENGTH = 30;
