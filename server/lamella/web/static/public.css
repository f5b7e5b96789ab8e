/* The frame of the public pages, and the parts that several of them share. */

body {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  min-height: 100svh;
}
ul {
  padding: 0;
  list-style: none;
}

.container {
  width: min(100% - clamp(32px, 8vw, 112px), 1120px);
  margin-inline: auto;
}
.masthead {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-block: 12px;
}
.footer {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 40px;
  text-align: center;
}
.footer .foot-mark {
  width: 28px;
  color: var(--brand);
}

.icon {
  flex: none;
  width: 1em;
  height: 1em;
  fill: currentColor;
  vertical-align: -0.14em;
}
.male {
  color: var(--male);
}
.female {
  color: var(--female);
}
.stars {
  display: inline-flex;
  gap: 1px;
  color: var(--accent);
  vertical-align: -0.1em;
}
.typed-text {
  white-space: pre-line;
}

.text-link {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  color: var(--brand);
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.text-link:hover,
a:hover strong {
  text-decoration: underline;
}

.section {
  padding-block: clamp(28px, 5vw, 60px);
  border-top: 1px solid var(--outline);
}
.section h2 {
  font-size: clamp(1.5rem, 3.4vw, 2.375rem);
}
.section-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  margin-bottom: clamp(14px, 2.4vw, 28px);
}
.section-heading .text-link {
  flex: none;
}

.thumbnail {
  display: grid;
  place-items: center;
  width: 100%;
  aspect-ratio: 1;
  background: var(--brand-tint);
  color: var(--brand);
  object-fit: cover;
}
.thumbnail .foot-mark {
  width: 42%;
  opacity: 0.35;
}
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand);
  font-weight: 700;
}
.byline {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  line-height: 1.35;
  text-decoration: none;
}
.byline div {
  flex: 1;
}

.listing-grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 20px 12px;
}
.listing-card {
  display: grid;
  color: inherit;
  font-size: 0.875rem;
  text-decoration: none;
}
.listing-card strong {
  overflow: hidden;
  font: 800 clamp(1rem, 1.6vw, 1.1875rem) / 1.35 var(--title-font);
  text-overflow: ellipsis;
  white-space: nowrap;
}
.listing-photo {
  position: relative;
  margin-bottom: 10px;
  overflow: hidden;
  border-radius: var(--card-radius);
}
.price-tag {
  position: absolute;
  bottom: 10px;
  left: 10px;
  padding: 2px 10px;
  border-radius: 999px;
  background: var(--card);
  font-size: 0.9375rem;
}

.empty-note {
  display: flex;
  align-items: center;
  gap: 16px;
  color: var(--muted-foreground);
}
.empty-note > * {
  width: 32px;
  height: 32px;
  color: var(--brand);
}

.message {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 16px;
  height: 100%;
  padding-block: 40px;
  text-align: center;
}
.message h1 {
  font-size: clamp(1.875rem, 5vw, 3.25rem);
  text-wrap: balance;
}
.message p {
  max-width: 28rem;
  margin-bottom: 8px;
  color: var(--muted-foreground);
  font-size: 1.125rem;
}
.message-mark {
  display: grid;
  place-items: center;
  width: 132px;
  aspect-ratio: 1;
  margin-bottom: 8px;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 56px;
  rotate: 18deg;
}

@media (min-width: 760px) {
  .listing-grid {
    grid-template-columns: repeat(4, minmax(0, 1fr));
    gap: 32px 20px;
  }
}

@media (hover: hover) and (prefers-reduced-motion: no-preference) {
  .listing-card .thumbnail {
    transition: scale 0.3s;
  }
  .listing-card:hover .thumbnail {
    scale: 1.04;
  }
}
