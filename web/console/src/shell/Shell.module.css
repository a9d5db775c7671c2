.shell {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

.header {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 24px;
  align-items: center;
  justify-content: space-between;
  min-height: 64px;
  padding: 12px 24px;
}

.org {
  display: flex;
  gap: 10px;
  align-items: center;
  max-width: 240px;
  font-size: 17px;
  font-weight: 700;
}

.navigation {
  display: flex;
  flex: auto;
  gap: 4px;
  white-space: nowrap;

  @media (width < 1100px) {
    order: 1;
    width: 100%;
    overflow-x: auto;
  }
}

.link {
  display: flex;
  flex: none;
  gap: 8px;
  align-items: center;
  max-width: 220px;
  height: 40px;
  padding: 0 14px;
  border-radius: var(--radius-small);
  color: var(--on-brand);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;

  &:hover {
    background: rgb(255 255 255 / 10%);
  }

  &:focus-visible {
    outline: 2px solid currentColor;
    outline-offset: -4px;
  }

  &[aria-current='page'] {
    color: var(--brand);
    background: var(--surface);
  }
}

.sheet {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
  padding: 20px 24px;
  overflow: auto;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  color: var(--text);
  background: var(--surface);
}
