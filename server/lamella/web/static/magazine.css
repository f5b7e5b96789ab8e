/* The front page of a magazine. The cover has the same colors in both schemes. */

.cover {
  position: relative;
  display: grid;
  align-items: end;
  max-width: 1600px;
  min-height: 320px;
  margin-inline: auto;
  overflow: hidden;
  background: linear-gradient(160deg, #2d634a, #142e22);
  color: #fff;
}
.cover:has(img) {
  min-height: clamp(380px, 47vw, 680px);
}
.cover > img,
.trail {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.cover-text {
  position: relative;
  padding-block: 96px clamp(20px, 4vw, 48px);
}
img + .cover-text {
  background: linear-gradient(rgb(8 12 8 / 0%), rgb(8 12 8 / 18%) 40px, rgb(8 12 8 / 56%) 100px, rgb(8 12 8 / 86%));
}
.cover .overline {
  color: inherit;
}
.cover h1 {
  margin-block: 8px;
  font-size: clamp(2.125rem, 7vw, 5.5rem);
  line-height: 1.05;
  letter-spacing: -0.01em;
  text-wrap: balance;
}
.cover .long-title {
  font-size: clamp(1.625rem, 4.5vw, 3.5rem);
}
.cover-facts {
  font-size: clamp(0.875rem, 1.6vw, 1.125rem);
}

/* Footprints that climb a cover without a photo. */
.trail {
  font-size: clamp(76px, 10vw, 120px);
  opacity: 0.12;
}
.trail .foot-mark {
  position: absolute;
  rotate: 5deg;
}
.trail :nth-child(even) {
  rotate: 50deg;
}
.trail :nth-child(1) {
  inset: 2.8em 2.9em auto auto;
}
.trail :nth-child(2) {
  inset: 2.4em 1.1em auto auto;
}
.trail :nth-child(3) {
  inset: 1em 1.9em auto auto;
}
.trail :nth-child(4) {
  inset: 0.6em 0.1em auto auto;
}
.trail :nth-child(5) {
  inset: -0.7em 1em auto auto;
}

.contents {
  display: flex;
  gap: clamp(16px, 5vw, 40px);
}
.contents a {
  padding-block: 20px;
  color: var(--brand);
  text-decoration: none;
}
.contents a:hover {
  text-decoration: underline;
}

.story-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 24px;
}
.story {
  font-size: clamp(1.0625rem, 1.6vw, 1.25rem);
  line-height: 1.62;
}
.story p:not(:first-child),
.policy p {
  margin-top: 0.8em;
}
.story > p:first-child {
  min-height: 3.2em;
}
.story > p:first-child::first-letter {
  float: left;
  padding: 0.06em 0.12em 0 0;
  color: var(--brand);
  font: 800 3.5em / 0.84 var(--title-font);
}
.story details[open] summary {
  display: none;
}

.shop-facts {
  padding-block: 2px;
}
.shop-facts li {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 54px;
}
.shop-facts li + li {
  border-top: 1px solid var(--outline);
}
.shop-facts .icon {
  color: var(--brand);
  font-size: 1.25rem;
}
.policy {
  font-size: 1.0625rem;
  line-height: 1.6;
}

.invitation {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 20px;
  padding: clamp(24px, 4vw, 48px);
  border-radius: var(--sheet-radius);
  background: var(--brand-tint);
}
.invitation h2 {
  margin-bottom: 6px;
  color: var(--brand);
  font-size: clamp(1.5rem, 3vw, 2rem);
}

@media (min-width: 760px) {
  .cover {
    width: calc(100% - 32px);
    min-height: 420px;
    border-radius: var(--sheet-radius);
  }
  .story-heading {
    flex-direction: column;
    align-items: start;
  }
  .story-heading .avatar {
    width: 132px;
  }
}
