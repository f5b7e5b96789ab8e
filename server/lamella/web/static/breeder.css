/* What a magazine's front page shares with its pages of listings and reviews. */

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 20px 56px;
}

.rating-summary {
  display: flex;
  align-items: center;
  gap: 24px;
}
.rating-value {
  font: 800 3.5rem / 1.05 var(--title-font);
}
.distribution {
  display: grid;
  flex: 1;
  grid-template-columns: auto 1fr auto;
  column-gap: 10px;
}
.distribution li {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  align-items: center;
}
.distribution svg {
  width: 100%;
  height: 8px;
  border-radius: 4px;
  background: var(--outline);
  fill: var(--accent);
}

.review-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 280px), 1fr));
  gap: clamp(12px, 2vw, 20px);
}
.review {
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 12px;
}

.list-page {
  padding-top: clamp(4px, 3vw, 32px);
}
.list-page h1 {
  margin-bottom: clamp(16px, 3vw, 36px);
  font-size: clamp(2.125rem, 5vw, 3.5rem);
}
.paging {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 12px;
  margin-top: 36px;
}

@media (min-width: 760px) {
  .columns {
    grid-template-columns: minmax(260px, 1fr) minmax(0, 2fr);
  }
}
