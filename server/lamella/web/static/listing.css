/* The page of one listing. */

.listing {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 20px clamp(28px, 4.5vw, 56px);
  padding-bottom: clamp(28px, 5vw, 60px);
}

.gallery {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  gap: clamp(8px, 1vw, 12px);
}
.gallery > * {
  overflow: hidden;
  border-radius: var(--thumbnail-radius);
}
.gallery > :first-child {
  grid-column: 1 / -1;
  border-radius: var(--sheet-radius);
}

.listing-details {
  display: grid;
  gap: clamp(16px, 1.8vw, 22px);
}
.listing-details h1 {
  font-size: clamp(1.875rem, 4vw, 3.25rem);
}
.listing-details .long-title {
  font-size: clamp(1.5rem, 3vw, 2.25rem);
}
.listing-details .card {
  padding: 14px 16px;
}
.listing-details .button {
  min-height: 52px;
}
.species {
  margin-top: 4px;
  color: var(--muted-foreground);
}

.price {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 14px;
  font-size: clamp(1.625rem, 3vw, 2.125rem);
  line-height: 1.1;
}
.status,
.traits li {
  padding: 6px 14px;
  border-radius: 999px;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 0.875rem;
  font-weight: 700;
}
.status.reserved {
  background: var(--accent-tint);
  color: var(--accent-text);
}
.status.sold {
  background: var(--foreground);
  color: var(--background);
}

.traits {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.traits .het {
  background: var(--card);
  color: var(--foreground);
  box-shadow: inset 0 0 0 1px var(--outline);
}
.facts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.facts dt {
  margin-bottom: 4px;
}
.description {
  display: grid;
  gap: 8px;
  font-size: 1.0625rem;
  line-height: 1.6;
}

.lineage {
  display: grid;
  align-items: start;
  gap: clamp(12px, 2vw, 20px);
}
.ancestor {
  display: flex;
  align-items: center;
  gap: 14px;
}
.ancestor .thumbnail {
  flex: none;
  width: 84px;
  border-radius: var(--thumbnail-radius);
}
.parent > .ancestor strong {
  font: 800 1.25rem / 1.4 var(--title-font);
}
.grandparents {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(190px, 1fr));
  gap: 12px;
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--outline);
}
.grandparents .thumbnail {
  width: 56px;
}

@media (min-width: 760px) {
  .listing {
    grid-template-columns: minmax(0, 6fr) minmax(0, 5fr);
    padding-top: 20px;
  }
  .lineage {
    grid-template-columns: 1fr 1fr;
  }
}
