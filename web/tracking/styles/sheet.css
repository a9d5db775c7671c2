.sheet,
.details,
.notices,
.rows,
.contacts {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  align-content: start;
}

.sheet {
  gap: 20px;
  max-width: var(--column);
  min-height: 120px;
  margin: -30px auto 0;
  padding: 24px var(--gutter) max(28px, env(safe-area-inset-bottom));
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--surface);
}

.details {
  gap: 16px;
}

.notice,
.row {
  display: flex;
  gap: 14px;
  align-items: center;
  font-size: var(--size-caption);
}

.row-title {
  font-size: var(--size-body);
  font-weight: 700;
}

.notice {
  padding: 12px 16px;
  border-radius: var(--radius-medium);
  background: var(--warning-ground);
  color: var(--warning-text);
}

.notice .icon,
.tile {
  font-size: 22px;
}

.row {
  min-height: 80px;
  padding: 16px;
  border-radius: var(--radius-large);
  background: var(--tint);
  color: var(--muted);
}

.row .row-title {
  color: var(--text);
  font-size: var(--size-lead);
  line-height: 1.3;
}

.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 46px;
  height: 46px;
  border-radius: var(--radius-small);
  background: var(--surface);
  color: var(--tone, var(--brand));
}

.row.success {
  --tone: var(--success-text);
  background: var(--success-ground);
}

.row.warning {
  --tone: var(--warning-text);
  background: var(--warning-ground);
}

.record {
  padding: 0 16px;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-medium);
  box-shadow: var(--soft-shadow);
}

.record > div {
  position: relative;
  min-height: 72px;
  padding: 16px 0 16px 59px;
}

.record > div + div {
  border-top: 1px solid var(--hairline);
}

.record .tile {
  position: absolute;
  top: calc(50% - 23px);
  left: -1px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--accent);
}

.record dt {
  color: var(--muted);
  font-size: var(--size-caption);
}

.record dd {
  font-weight: 700;
}

.contact {
  display: flex;
  gap: 10px;
  align-items: center;
  justify-content: center;
  min-height: 52px;
  padding: 8px 16px;
  border: 1.5px solid var(--accent);
  border-radius: var(--radius-medium);
  color: var(--brand);
  font-weight: 700;
  text-decoration: none;
}

.contact .icon {
  font-size: 20px;
}

p.contact {
  border-color: var(--hairline);
}

a.contact:hover,
a.contact:active {
  background: var(--tint);
}

.main-button {
  min-height: 58px;
  border-radius: var(--radius-medium);
  background: var(--brand);
  color: var(--on-brand);
  font-size: var(--size-lead);
}

.footnote {
  color: var(--muted);
  font-size: var(--size-caption);
  text-align: center;
}

[data-state='loading'] #rows {
  height: 80px;
  border-radius: var(--radius-large);
  background: var(--tint);
}

@media (min-width: 48rem) {
  .sheet {
    margin-top: -68px;
    margin-bottom: 40px;
    padding: var(--gutter);
    border-radius: var(--radius-sheet);
    box-shadow: var(--soft-shadow);
  }

  .with-map .sheet {
    grid-template-columns: minmax(0, 3fr) minmax(20rem, 2fr);
    column-gap: 28px;
  }

  .notices {
    grid-column: 1 / -1;
  }
}
