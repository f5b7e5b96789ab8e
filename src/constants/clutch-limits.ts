/** The server's ranges for a clutch, repeated so that its editor validates offline. */
export const MIN_EGG_COUNT = 1;
export const MAX_EGG_COUNT = 20;
export const MIN_INCUBATION_DAYS = 30;
export const MAX_INCUBATION_DAYS = 120;
export const MIN_INCUBATION_TEMP_C = 10;
export const MAX_INCUBATION_TEMP_C = 40;
