const HET_PREFIX_PATTERN = /^(?:(\d+)% |(pos) )?het /;

type ParsedMorph =
  | { isHet: false; name: string }
  /** `percent` is the chance of carrying the trait; null for "pos het", which states none. */
  | { isHet: true; name: string; percent: number | null };

/** Parses the server's normalized notation: `Axanthic`, `het Axanthic`, `66% het Axanthic`, `pos het Axanthic`. */
export function parseMorph(morph: string): ParsedMorph {
  const match = HET_PREFIX_PATTERN.exec(morph);
  if (!match) return { isHet: false, name: morph };
  const [prefix, percent = "100", possibleMarker] = match;
  return { isHet: true, name: morph.slice(prefix.length), percent: possibleMarker ? null : Number(percent) };
}
