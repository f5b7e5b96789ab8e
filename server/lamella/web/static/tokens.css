/* The fonts, colors and base styles of every server-rendered page. The values match src/constants/ of the app. */

@font-face {
  font-family: Solway;
  font-weight: 700 800;
  font-display: swap;
  src: url("solway-latin-800-normal.woff2") format("woff2");
}

@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url("figtree-latin-wght-normal.woff2") format("woff2");
}

@font-face {
  font-family: Figtree;
  font-weight: 300 900;
  font-display: swap;
  src: url("figtree-latin-ext-wght-normal.woff2") format("woff2");
  unicode-range: U+100-130, U+132-151, U+154-237, U+1E80-1EF3;
}

@font-face {
  font-family: "Space Mono";
  font-weight: 700;
  font-display: swap;
  src: url("space-mono-latin-700-normal.woff2") format("woff2");
}

:root {
  color-scheme: light dark;
  --background: #f9f5eb;
  --card: #fffdf7;
  --muted: #efe9d9;
  --outline: #e4ddca;
  --foreground: #22291f;
  --muted-foreground: #5b6252;
  --brand: #24513c;
  --brand-foreground: #fbf8ef;
  --brand-tint: #e0eadb;
  --accent: #e07b2e;
  --accent-text: #9c450b;
  --accent-tint: #fbe6cf;
  --destructive: #a6382b;
  --destructive-tint: #f8e1db;
  --male: #2a6485;
  --female: #a03e64;
  --title-font: Solway, Rockwell, Georgia, serif;
  --text-font: Figtree, system-ui, sans-serif;
  --numeric-font: "Space Mono", ui-monospace, monospace;
  --thumbnail-radius: 14px;
  --input-radius: 16px;
  --card-radius: 20px;
  --sheet-radius: 28px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #10140f;
    --card: #1b211a;
    --muted: #262e24;
    --outline: #303a2d;
    --foreground: #f0eedf;
    --muted-foreground: #abb3a0;
    --brand: #a3d0a6;
    --brand-foreground: #10241a;
    --brand-tint: #223527;
    --accent: #f09a55;
    --accent-text: #f2a666;
    --accent-tint: #3a2714;
    --destructive: #f0897a;
    --destructive-tint: #3b1f1a;
    --male: #86bedd;
    --female: #ea9bb9;
  }
}

*,
::before,
::after {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--foreground);
  font: 1rem/1.5 var(--text-font);
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
}

h1,
h2,
h3 {
  font-family: var(--title-font);
  font-weight: 800;
  line-height: 1.15;
}

a {
  color: var(--brand);
}

img {
  display: block;
  max-width: 100%;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 3px;
}

.overline {
  color: var(--muted-foreground);
  font: 600 0.75rem/1.3 var(--text-font);
  letter-spacing: 0.13em;
  text-transform: uppercase;
}

.caption {
  color: var(--muted-foreground);
  font-size: 0.875rem;
}

.numeric {
  font-family: var(--numeric-font);
  font-weight: 700;
}

.card {
  padding: 20px;
  border: 1px solid var(--outline);
  border-radius: var(--card-radius);
  background: var(--card);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 8px 20px;
  border: 0;
  border-radius: 999px;
  background: var(--brand);
  color: var(--brand-foreground);
  font: 700 0.9375rem/1.2 var(--text-font);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(1.08);
}

.button.secondary {
  background: var(--brand-tint);
  color: var(--brand);
}

.foot-mark {
  display: inline-block;
  flex: none;
  width: 1.3em;
  aspect-ratio: 1;
  background: currentColor;
  mask: url("foot-mark.svg") center / contain no-repeat;
}

.wordmark {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  color: var(--brand);
  font: 800 1.25rem var(--title-font);
  text-decoration: none;
  white-space: nowrap;
}
