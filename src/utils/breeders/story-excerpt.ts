const MAX_UNCUT_LENGTH = 280;
const MIN_EXCERPT_LENGTH = 80;
const MAX_EXCERPT_LENGTH = 200;

/** Returns the opening of `story`, or null if the story is short enough to show whole. */
export function createStoryExcerpt(story: string): string | null {
  if (story.length <= MAX_UNCUT_LENGTH) return null;
  // Spreading yields code points, where `slice` could split a surrogate pair.
  const opening = [...story].slice(0, MAX_EXCERPT_LENGTH).join("");
  const paragraphEndIndex = opening.indexOf("\n", MIN_EXCERPT_LENGTH);
  if (paragraphEndIndex !== -1) return opening.slice(0, paragraphEndIndex);
  return `${opening.replace(/\s+\S{0,30}$/, "")}…`;
}
