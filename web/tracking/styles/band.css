.band {
  padding: max(16px, env(safe-area-inset-top)) var(--gutter) calc(var(--radius-sheet) + 20px);
  background: var(--brand);
  color: var(--on-brand);
}

.masthead {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  min-height: 28px;
  margin-bottom: clamp(12px, 8vh - 32px, 40px);
}

.org {
  font-size: var(--size-title);
  line-height: 1.2;
}

.signal {
  flex: none;
  padding: 4px 12px;
  border-radius: var(--radius-round);
  background: var(--success-ground);
  color: var(--success-text);
  font-size: var(--size-caption);
}

.signal::before {
  display: inline-block;
  margin-right: 6px;
  border: 0.3em solid;
  border-radius: 50%;
  content: '';
}

.signal[data-signal='Offline'] {
  background: var(--warning-ground);
  color: var(--warning-text);
}

.emblem {
  --icon: 28px;
  width: fit-content;
  margin: 20px 0 12px;
  padding: 12px;
  border-radius: var(--radius-medium);
  background: var(--surface);
  color: var(--brand);
}

[data-state='delivered'] .emblem {
  color: var(--success-text);
}

.label {
  display: block;
  font-size: var(--size-lead);
}

.label,
.caption {
  color: var(--on-brand-muted);
}

.headline {
  display: block;
  min-height: 1.15em;
  /* With large text set, the longest word must still fit on a line. */
  font-size: min(clamp(var(--size-display), 10.5vw, 3.25rem), 13.5vw);
  letter-spacing: var(--heading-letter-spacing);
  line-height: 1.15;
  text-wrap: balance;
}

.counting .headline {
  font-size: 3.5rem;
  line-height: 1.05;
}

.headline small {
  font-size: 0.55em;
  letter-spacing: 0;
}

.caption {
  min-height: 1.4em;
}
