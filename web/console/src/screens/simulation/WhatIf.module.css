.sideBySide {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / 520px minmax(0, 1fr);
  gap: 24px;
  align-items: start;
  min-height: 440px;

  @media (width < 1100px) {
    flex: none;
    grid-template: auto 80dvh / minmax(0, 1fr);
  }
}

.lists {
  display: flex;
  flex-direction: column;
  gap: 8px;
  height: 100%;

  /* A few vehicles keep their room beside thousands of orders. */
  > :nth-child(2) {
    flex: none;
    max-height: 35%;
  }
}
