.progress {
  display: flex;
  margin: 4px -8px;
  color: var(--muted);
  font-size: min(var(--size-caption), 3.75vw);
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
