.split {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(480px, 5fr) 6fr;
  gap: 12px;
  min-height: 320px;

  @media (width >= 1100px) {
    &:has(> .attention > *) {
      grid-template-columns: 350px minmax(0, 560px) minmax(300px, 1fr);
    }
  }

  @media (width < 1100px) {
    &:has(> .attention > *) {
      flex: none;
      grid-template: fit-content(32dvh) auto 360px / minmax(0, 1fr);
    }
  }

  @media (width < 860px) {
    flex: none;
    grid-template: auto 360px / minmax(0, 1fr);
  }
}

.list {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 10px;
  margin: -4px 0 -20px -10px;
  padding: 4px 10px 20px;
  overflow-y: auto;
}

.attention {
  margin-bottom: 0;
  padding-bottom: 4px;

  &:empty {
    display: none;
  }
}

.route {
  flex: none;
  overflow: hidden;

  ol {
    margin: 0;
    padding: 0;
    list-style: none;
  }
}

.header {
  padding: 4px 12px 6px;
}

.headline {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  align-items: center;
  justify-content: end;

  h2 {
    flex: 1;
    min-width: 80px;
    margin: 0;
    font-size: var(--mantine-font-size-md);
  }

  h2 button {
    display: flex;
    gap: 10px;
    align-items: center;
    width: 100%;
    height: 32px;
    padding: 0;
    border: 0;
    color: inherit;
    background: none;
    cursor: pointer;
  }
}

.swatch,
.number {
  display: grid;
  flex: none;
  place-items: center;
  min-width: 26px;
  height: 26px;
  border-radius: var(--radius-round);
  font-size: 12px;
  font-weight: 700;
}

.swatch {
  color: var(--on-brand);
  background: var(--route);
}

.number {
  border: 1.5px solid currentColor;
  color: var(--route);
}

.summary {
  padding-left: 36px;
  white-space: pre-line;
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
}

.row {
  display: flex;
  gap: 10px;
  align-items: center;
  width: 100%;
  min-height: 48px;
  padding: 4px 12px;
  border: 0;
  border-top: 1px solid var(--hairline);
  color: inherit;
  background: var(--surface);
  line-height: 1.35;
  text-align: start;
  outline-offset: -2px;

  &:is(button, [data-movable]):hover {
    background: var(--tint);
    cursor: pointer;
  }

  &[data-movable]:hover {
    cursor: grab;
  }

  @media (width < 520px) {
    flex-wrap: wrap;
    justify-content: end;
    row-gap: 2px;
  }
}

.who,
.when {
  display: flex;
  flex-direction: column;

  strong {
    font-weight: 600;
  }

  span {
    color: var(--muted);
    font-size: var(--mantine-font-size-xs);
  }
}

.who {
  flex: 1;
  min-width: 110px;
}

.when {
  flex: none;
  min-width: 84px;
  font-variant-numeric: tabular-nums;
  text-align: end;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 3px;
  justify-content: end;
  max-width: 45%;
}

.depot {
  padding-left: 48px;
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
}

.interlude {
  gap: 14px;
  min-height: 34px;
  padding-left: 16px;
  color: var(--muted);
  font-size: var(--mantine-font-size-xs);
}

.below {
  display: flex;
  flex-wrap: wrap;
  gap: 3px;
  padding: 0 12px 8px;
}

.row[data-lifted] {
  opacity: 0.35;
}

.overlay {
  height: 100%;
  cursor: grabbing;

  strong {
    position: absolute;
    top: 8px;
    max-width: 240px;
    padding: 5px 14px;
    border-radius: var(--radius-round);
    color: var(--on-brand);
    background: var(--brand);
  }
}

.route [data-drop='before'] {
  box-shadow: inset 0 4px var(--brand);
}

.route [data-drop='after'] {
  box-shadow: inset 0 -4px var(--brand);
}

.route [data-drop='into'] {
  background: var(--tint);
  box-shadow: inset 4px 0 var(--brand);
}

.handle {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 36px;
  margin-right: -6px;
  padding: 0;
  border: 0;
  border-radius: 8px;
  color: var(--muted);
  background: none;
  cursor: inherit;
  touch-action: none;
}

.row[data-movable]:focus-within {
  background: var(--tint);
}

/* Lines a stop that can't be dragged up with those that have a handle. */
.fixed {
  padding-right: 44px;
}
