/** Returns `text` without case, accents, spaces and punctuation. */
export function foldSearchText(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\s.,'’()_-]/g, "");
}

/** Returns whether one of `candidates` contains `query`. An empty query matches everything. */
export function matchesSearch(query: string, candidates: readonly string[]): boolean {
  const foldedQuery = foldSearchText(query);
  return foldedQuery === "" || candidates.some((candidate) => foldSearchText(candidate).includes(foldedQuery));
}
