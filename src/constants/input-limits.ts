/** The server's text limits in characters, repeated so that forms validate offline. */
export const MAX_NAME_LENGTH = 80;
export const MAX_MESSAGE_LENGTH = 2_000;
export const MAX_DESCRIPTION_LENGTH = 5_000;
export const MAX_ARTICLE_LENGTH = 50_000;
