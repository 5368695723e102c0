/** Inclusive ranges and size limits, shared by forms, edits, file import and the server. */

const MEGABYTE = 1024 * 1024;

export const MAX_NAME_LENGTH = 80;
export const MAX_LEVEL_COUNT = 20;
export const MAX_WALLS_PER_LEVEL = 2000;

export const MAX_IMPORT_BYTES = 50 * MEGABYTE;
export const MAX_DOCUMENT_BYTES = 5 * MEGABYTE;
export const MAX_MEDIA_BYTES = 10 * MEGABYTE;
export const MAX_ACCOUNT_BYTES = 500 * MEGABYTE;

export const DELETE_UNDO_MS = 10_000;

// Lengths are in metres.
export const WALL_LENGTH_RANGE = { min: 0.1, max: 500 };
export const WALL_THICKNESS_RANGE = { min: 0.05, max: 1 };
export const WALL_HEIGHT_RANGE = { min: 0.5, max: 10 };
export const ROOF_PITCH_RANGE = { min: 0, max: 60 };
export const ROOF_OVERHANG_RANGE = { min: 0, max: 2 };
export const CONTINGENCY_RANGE = { min: 0, max: 30 };
export const KNOWN_LENGTH_RANGE = { min: 0.3, max: 100 };
export const MIN_SCALE_DISTANCE_PX = 50;
