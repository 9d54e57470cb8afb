export const PAGE_SIZE = 20;
export const RECENT_GENERATION_COUNT = 3;

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MIN_PHOTO_SIDE_PX = 512;
export const MAX_UPLOAD_SIDE_PX = 2048;

export const MAX_FABRIC_COUNT = 3;
export const MAX_VARIANT_COUNT = 4;
export const CREDITS_PER_VARIANT = 1;
export const CREDITS_PER_ADVICE = 1;
/** A direction must leave a different fabric for each of three color schemes. */
export const MIN_MATCHING_FABRIC_COUNT = 3;
export const MAX_DIRECTION_LENGTH = 200;
export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_SEARCH_LENGTH = 80;

export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_LENGTH = 256;
export const CODE_LENGTH = 6;
