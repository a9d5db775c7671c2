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
  border-bottom: 1px solid var(--hairline);
  background: var(--surface);
}

.org {
  display: flex;
  gap: 10px;
  align-items: center;
  max-width: 240px;
  color: var(--brand);
  font: var(--heading-font-weight) var(--size-title) var(--mantine-font-family-headings);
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
  color: var(--muted);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  text-decoration: none;
  outline-offset: -2px;

  &:hover {
    background: var(--page);
  }

  &[aria-current='page'] {
    color: var(--brand);
    background: var(--tint);
  }
}

.screen {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
  padding: 20px 24px;
  overflow: auto;
}
