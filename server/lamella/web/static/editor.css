/* The layout and controls of every page of the editors' tool. */

[hidden] {
  display: none !important;
}

main {
  max-width: 920px;
  margin: 0 auto;
  padding: 32px 16px 64px;
}
h1 {
  font-size: 2.125rem;
}
h2 {
  font-size: 1.2rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.flexible {
  flex: 1 1 auto;
}
.category {
  color: var(--accent-text);
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 32px;
  min-height: 64px;
  padding: 8px 24px;
  border-bottom: 1px solid var(--outline);
  background: var(--card);

  nav {
    display: flex;
    flex: 1 0 auto;
    gap: 4px;
  }
  nav [aria-current] {
    background: var(--brand-tint);
    color: var(--brand);
  }

  @media (width < 720px) {
    padding-inline: 16px;
    nav {
      order: 1;
      width: 100%;
    }
    .editor-name {
      display: none;
    }
  }
}

.top-bar nav a,
.segments > * {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 clamp(12px, 4vw, 20px);
  border-radius: 999px;
  color: var(--muted-foreground);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.segments {
  display: flex;
  align-self: flex-start;
  padding: 3px;
  border-radius: 999px;
  background: var(--muted);

  input {
    position: absolute;
    opacity: 0;
  }
  > [aria-current],
  > :has(:checked) {
    background: var(--card);
    color: var(--foreground);
    box-shadow: 0 2px 10px rgb(34 41 31 / 12%);
  }
  > :has(:focus-visible) {
    outline: 3px solid var(--accent);
  }
}

.badge {
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--brand-tint);
  color: var(--brand);
  font: 700 0.8125rem/1.3 var(--text-font);
}
.badge.accent {
  background: var(--accent-tint);
  color: var(--accent-text);
}
.badge.neutral {
  background: var(--muted);
  color: var(--muted-foreground);
}

.notice {
  padding: 12px 16px;
  border-radius: var(--input-radius);
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 0.9375rem;
  a {
    color: inherit;
    font-weight: 700;
  }
}

.notice.destructive,
.button.destructive {
  background: var(--destructive-tint);
  color: var(--destructive);
}
.button.plain {
  padding-inline: 8px;
  background: none;
  color: var(--brand);
}
.button:disabled {
  opacity: 0.6;
  cursor: progress;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 8px;

  > input,
  > textarea {
    width: 100%;
    padding: 12px 16px;
    border: 1px solid var(--outline);
    border-radius: var(--input-radius);
    background: var(--card);
    color: inherit;
    font: inherit;

    &:focus-visible {
      outline: 2px solid var(--brand);
      outline-offset: -1px;
    }
    &::placeholder {
      color: var(--muted-foreground);
    }
  }
}

.empty-message {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 64px 16px;
  text-align: center;
}
.icon-circle {
  display: grid;
  place-items: center;
  width: 96px;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 2.25rem;
}

.sign-in {
  justify-content: center;
  max-width: 460px;
  min-height: 100dvh;
  .wordmark {
    align-self: center;
    margin-bottom: 8px;
    font-size: 1.875rem;
  }
  .card {
    padding: 32px clamp(16px, 6vw, 32px) 16px;
    border-radius: var(--sheet-radius);
  }
}
