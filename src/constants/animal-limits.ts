/** The server's limits for an animal, repeated so that its editor validates offline. */
export const MAX_ANIMAL_PHOTO_COUNT = 10;
export const MAX_MORPH_COUNT = 30;
export const MIN_RECORD_YEAR = 1950;
