.sheet,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  align-content: start;
}

.sheet {
  margin-top: calc(-1 * var(--radius-sheet));
  padding: 16px var(--gutter) max(28px, env(safe-area-inset-bottom));
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--page);
}

.row {
  display: flex;
  gap: 14px;
  align-items: center;
  min-height: 60px;
  padding: 11px 16px;
}

.row strong {
  font-size: var(--size-lead);
  line-height: 1.3;
}

.row p,
.record dt,
.footnote {
  color: var(--tone, var(--muted));
  font-size: var(--size-caption);
}

.row .icon,
.record .icon {
  color: var(--tone, var(--accent));
}

.success {
  --tone: var(--success-text);
  background: var(--success-ground);
}

.warning {
  --tone: var(--warning-text);
  background: var(--warning-ground);
}

.success,
.warning {
  border-color: color-mix(in srgb, currentColor 20%, transparent);
  color: var(--tone);
}

.record > div {
  position: relative;
  padding: 11px 16px 11px 52px;
}

.record > div + div {
  border-top: 1px solid var(--hairline);
}

.record .icon {
  position: absolute;
  top: calc(50% - 11px);
  left: 16px;
}

#retry {
  border: 0;
  background: var(--brand);
  color: var(--on-brand);
}

.footnote {
  text-align: center;
}

/* The advice for a page whose script never arrives or can't run. */
[data-state='loading'] #footnote {
  animation: wait 6s step-end;
}

@keyframes wait {
  from,
  99% {
    visibility: hidden;
  }
}

@media (min-width: 48rem) {
  .sheet {
    padding-top: 28px;
  }

  main.with-map {
    --column: 60rem;
  }

  .with-map .sheet {
    grid-template-columns: minmax(0, 3fr) minmax(20rem, 2fr);
  }

  #notices {
    grid-column: 1 / -1;
  }
}
