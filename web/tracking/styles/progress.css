.progress {
  display: flex;
  margin: 4px -8px;
  color: var(--muted);
  font-size: var(--size-caption);
  line-height: 1.25;
  list-style: none;
  text-align: center;
}

.progress li {
  position: relative;
  flex: 1;
}

/* The line that leads from each step to the next. It is half filled while the delivery is at that step. */
.progress li:not(:last-child)::after {
  position: absolute;
  top: 16px;
  left: calc(50% + 23px);
  width: calc(100% - 46px);
  height: 4px;
  border-radius: 2px;
  background: linear-gradient(var(--brand) 0 0) 0 / var(--filled, 0) no-repeat var(--hairline);
  content: '';
}

.progress .node {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  margin: 0 auto 8px;
  border-radius: 50%;
  background: var(--neutral-ground);
  color: var(--input-border);
  font-size: 18px;
}

.progress .done {
  --filled: 100%;
}

.progress .done .node {
  background: var(--on-brand-muted);
  color: var(--brand);
}

.progress .current {
  --filled: 50%;
  color: var(--brand);
  font-weight: 700;
}

.progress .current .node {
  background: var(--brand);
  color: var(--on-brand);
  animation: appear 0.4s ease-out;
}

[data-state='scheduled'] .progress .current {
  --filled: 0;
}

@media (width < 22rem) {
  .progress {
    margin-inline: -14px;
  }
}

/* With large text four labels don't fit side by side, so the line runs down the page. */
@media (width < 20rem) {
  .progress {
    flex-direction: column;
    gap: 22px;
    margin-inline: 0;
    text-align: start;
  }

  .progress li {
    display: flex;
    align-items: center;
    gap: 12px;
  }

  .progress .node {
    flex: none;
    margin: 0;
  }

  .progress li:not(:last-child)::after {
    top: calc(50% + 22px);
    left: 16px;
    width: 4px;
    height: calc(100% - 22px);
    background-position: top;
    background-size: 100% var(--filled, 0);
  }
}
