/* The story list and the report queue of the editors' tool. */

.thumbnail {
  display: grid;
  place-items: center;
  width: 88px;
  aspect-ratio: 1;
  border-radius: var(--thumbnail-radius);
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 1.75rem;
  object-fit: cover;
}

.story-row {
  display: grid;
  grid-template-columns: 88px 1fr auto;
  align-items: center;
  gap: 8px 16px;
  padding: 12px 20px 12px 12px;
  color: inherit;
  text-decoration: none;
  h2 {
    margin-block: 4px;
  }
  &:hover {
    border-color: var(--brand);
  }
}

.story-status {
  display: grid;
  justify-items: end;
  gap: 4px;
}

.case {
  display: grid;
  grid-template-columns: 1fr 320px;
  overflow: hidden;
  padding: 0;
  > * {
    display: flex;
    flex-direction: column;
    gap: 12px;
    padding: 20px;
  }
}

.case-reports {
  outline: 1px solid var(--outline);
  blockquote {
    padding: 8px 12px;
    border-radius: var(--thumbnail-radius);
    background: var(--muted);
    color: var(--foreground);
  }
}

.user-text {
  max-height: 280px;
  overflow-y: auto;
  white-space: pre-wrap;
}

.decisions {
  margin-top: auto;
  padding-top: 4px;
  form {
    display: grid;
    flex: 1;
  }
}

@media (width < 720px) {
  .story-row {
    grid-template-columns: 88px 1fr;
  }
  .story-status {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    gap: 8px;
  }
  .case {
    grid-template-columns: 1fr;
  }
}
