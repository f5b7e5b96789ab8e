/* Phones draw no scrollbars, and no focus ring around a text input. */
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}

/* A phone keeps a covered screen laid out. Under `display: none`, its list collapses and loses its scroll position. */
[inert][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* A multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

.confirm-dialog {
  width: min(270px, 100vw - 80px);
  padding: 24px 20px 16px;
  border: 0;
  border-radius: 28px;
  background: var(--card);
  color: var(--foreground);
  text-align: center;
  overflow-wrap: anywhere;
}
.confirm-dialog::backdrop {
  background: rgb(0 0 0 / 55%);
}
.confirm-dialog h2 {
  margin: 0;
  font:
    20px/26px Solway_700Bold,
    serif;
}
.confirm-dialog p {
  margin: 8px 0 16px;
  color: var(--mutedForeground);
  font:
    15px/22px Figtree_400Regular,
    sans-serif;
}
.confirm-dialog button {
  width: 100%;
  min-height: 46px;
  border: 0;
  border-radius: 999px;
  outline: none;
  background: none;
  color: var(--brand);
  font:
    16px Figtree_700Bold,
    sans-serif;
  cursor: pointer;
}
.confirm-dialog .primary {
  background: var(--brand);
  color: var(--brandForeground);
}
.confirm-dialog .destructive {
  background: var(--destructiveTint);
  color: var(--destructive);
}

.date-input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
