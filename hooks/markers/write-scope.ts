/**
 * Mutations in one scope run one after another. Each marker write reads the stored rows before it
 * decides what to change, so a second tap must see what the first one wrote.
 */
export const MARKER_WRITE_SCOPE = { id: 'markers' };
