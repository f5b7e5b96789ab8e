type OptionalPart = string | null | undefined | false;

/** Joins the present `parts` for display: "Female · 14 mo". */
export function joinWithDots(...parts: OptionalPart[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Joins the present `parts` for a screen reader. */
export function joinWithCommas(...parts: OptionalPart[]): string {
  return parts.filter(Boolean).join(", ");
}
