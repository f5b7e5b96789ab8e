/* The story form of the editors' tool. The preview follows StoryScreen and ArticleMarkdown of the app. */

main.wide {
  max-width: 1180px;
  padding-top: 12px;
}

#story-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 8px 40px;
}

.action-bar {
  grid-column: 1 / -1;
  gap: 0;
  padding-block: 16px;
  background: var(--background);
  .notice {
    margin-top: 12px;
  }
}

#title {
  font: 800 1.25rem var(--title-font);
}
#body {
  line-height: 1.6;
  resize: vertical;
}

#cover-file {
  width: 0;
  /* The browser would say "No file chosen" beside a saved cover. */
  color: transparent;
  font: inherit;
  &::file-selector-button {
    min-height: 44px;
    margin-right: 12px;
    padding-inline: 20px;
    border: 0;
    border-radius: 999px;
    background: var(--brand-tint);
    color: var(--brand);
    font: 700 0.9375rem var(--text-font);
    cursor: pointer;
  }
  &:disabled {
    opacity: 0.6;
  }
}

.field-error {
  color: var(--destructive);
  font-size: 0.875rem;
  &:empty {
    display: none;
  }
}
.field:has(.field-error:not(:empty)) > * {
  border-color: var(--destructive);
}

.preview {
  overflow-y: auto;
  border: 1px solid var(--outline);
  border-radius: var(--sheet-radius);
  box-shadow: 0 8px 32px rgb(34 41 31 / 10%);
}

.preview-cover {
  position: relative;
  display: grid;
  place-items: center;
  height: 300px;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 5rem;
  .foot-mark {
    opacity: 0.35;
  }
  img {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }
}

.preview-text {
  position: relative;
  display: grid;
  gap: 8px;
  margin-top: calc(-1 * var(--sheet-radius));
  padding: 20px 16px 32px;
  border-radius: var(--sheet-radius);
  background: var(--background);
  font-size: 17px;
  line-height: 27px;
  :empty::before {
    content: attr(data-placeholder);
    color: var(--muted-foreground);
  }
}

#preview-title {
  font: 800 27px/32px var(--title-font);
}
#preview-summary {
  color: var(--muted-foreground);
}

.article {
  display: grid;
  gap: 16px;
  margin-top: 8px;
  padding-top: 16px;
  border-top: 1px solid var(--outline);
  h1,
  h2 {
    margin: 12px 0 -8px;
    font-size: 20px;
    line-height: 26px;
  }
  h3,
  h4,
  h5,
  h6 {
    margin-bottom: -12px;
    font: 700 1em/27px var(--title-font);
  }
  ul,
  ol {
    display: grid;
    gap: 8px;
    padding-left: 26px;
  }
  ::marker {
    color: var(--accent-text);
    font-weight: 700;
  }
  blockquote {
    padding: 16px;
    border-radius: var(--card-radius);
    background: var(--brand-tint);
    color: var(--brand);
    font-family: var(--title-font);
  }
  code,
  pre {
    border-radius: 4px;
    background: var(--muted);
    font: 700 14px/27px var(--numeric-font);
    white-space: pre-wrap;
  }
  hr {
    border: 0;
    border-top: 1px solid var(--outline);
  }
  table {
    width: 100%;
    overflow: hidden;
    border: 1px solid var(--outline);
    border-radius: var(--thumbnail-radius);
    border-spacing: 0;
    background: var(--card);
    table-layout: fixed;
  }
  th,
  td {
    padding: 10px;
    font-size: 14px;
    line-height: 19px;
    text-align: left;
  }
  th {
    background: var(--muted);
  }
  td {
    border-top: 1px solid var(--outline);
  }
}

@media (width >= 900px) {
  html {
    scroll-padding-top: 160px;
  }
  #story-form {
    grid-template-columns: minmax(0, 1fr) 390px;
  }
  .action-bar {
    position: sticky;
    top: 0;
    z-index: 1;
  }
  .preview {
    position: sticky;
    top: 88px;
    max-height: calc(100dvh - 180px);
  }
}
