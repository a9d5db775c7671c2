.band {
  --disc: rgb(255 255 255 / 5%);
  padding: max(16px, env(safe-area-inset-top)) var(--gutter) 62px;
  background:
    radial-gradient(circle at calc(100% - 40px) 50px, var(--disc) 140px, transparent 141px),
    radial-gradient(circle at calc(100% + 10px) 190px, var(--disc) 84px, transparent 85px),
    radial-gradient(circle at -10px 100%, var(--disc) 110px, transparent 111px), var(--brand);
  color: var(--on-brand);
}

.masthead {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  max-width: calc(var(--column) - 2 * var(--gutter));
  min-height: 32px;
  margin: auto;
}

.org {
  font-size: var(--size-lead);
  font-weight: 700;
  line-height: 1.25;
}

.signal {
  --ripple: var(--accent);
  display: flex;
  flex: none;
  gap: 8px;
  align-items: center;
  padding: 5px 12px;
  border-radius: var(--radius-round);
  background: var(--surface);
  color: var(--success-text);
  font-size: var(--size-caption);
  font-weight: 700;
}

.signal::before {
  --ripple-reach: 6px;
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentColor;
  animation: ripple 2s ease-out 2;
  content: '';
}

.signal[data-signal='Offline'] {
  --ripple: transparent;
  background: var(--warning-ground);
  color: var(--warning-text);
}

.hero {
  margin-top: 16px;
  text-align: center;
}

.emblem {
  display: grid;
  place-items: center;
  width: 68px;
  height: 68px;
  margin: 28px auto 26px;
  border-radius: 50%;
  background: rgb(255 255 255 / 22%);
  box-shadow: 0 0 0 12px rgb(255 255 255 / 10%);
  font-size: 34px;
}

.emblem .icon {
  animation: appear 0.4s ease-out;
}

[data-state='delivered'] .emblem {
  background: var(--surface);
  color: var(--success-text);
}

[data-state='loading'] .emblem {
  --ripple: rgb(255 255 255 / 30%);
  --ripple-reach: 24px;
  animation: ripple 1.2s ease-out infinite;
}

.with-map .emblem {
  display: none;
}

.label {
  display: block;
  color: var(--on-brand-muted);
  font-size: var(--size-lead);
}

.headline {
  display: block;
  min-height: 1.15em;
  margin-top: 2px;
  /* With large text set, the longest word must still fit on a line. */
  font-size: min(clamp(var(--size-display), 10vw, 3.25rem), 13.5vw);
  letter-spacing: -0.025em;
  line-height: 1.15;
  text-wrap: balance;
}

.counting .headline {
  font-size: 4rem;
  line-height: 1.05;
}

.headline small {
  font-size: 0.5em;
  letter-spacing: 0;
}

.caption {
  min-height: 1.4em;
  margin-top: 6px;
  color: var(--on-brand-muted);
}

@media (min-width: 48rem) {
  .band {
    padding-top: 28px;
    padding-bottom: 104px;
    background:
      radial-gradient(circle at 90% 40px, var(--disc) 260px, transparent 261px),
      radial-gradient(circle at 100% 300px, var(--disc) 160px, transparent 161px),
      radial-gradient(circle at 4% 100%, var(--disc) 200px, transparent 201px), var(--brand);
  }
}
