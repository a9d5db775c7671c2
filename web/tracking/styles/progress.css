.progress {
  display: flex;
  padding: 14px 4px 12px;
  color: var(--muted);
  font-size: var(--size-caption);
  list-style: none;
}

.progress li {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 6px;
  align-items: center;
}

/* The line that leads to each step from the one before. */
.progress li + li::before {
  position: absolute;
  top: 15px;
  right: calc(50% + 20px);
  width: calc(100% - 40px);
  border-top: 2px solid var(--line, var(--hairline));
  content: '';
}

.node {
  --icon: 16px;
  padding: 8px;
  border-radius: 50%;
  background: var(--page);
}

.done,
.current {
  --line: var(--accent);
  color: var(--text);
}

.done .node {
  background: var(--tint);
  color: var(--brand);
}

.current .node {
  background: var(--brand);
  color: var(--on-brand);
}

/* With large text four labels don't fit side by side, so the steps run down the card. */
@media (width < 20rem) {
  .progress {
    flex-direction: column;
    gap: 12px;
    padding-inline: 12px;
  }

  .progress li {
    flex-direction: row;
    gap: 12px;
  }

  .progress li + li::before {
    content: none;
  }
}
