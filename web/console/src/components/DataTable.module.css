.scroller {
  flex: 0 1 auto;
  min-height: 79px;
  overflow: auto;
  overflow-anchor: none;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-medium);
}

.table {
  width: 100%;
  border-spacing: 0;
  table-layout: fixed;

  th {
    position: sticky;
    top: 0;
    z-index: 1;
    height: 38px;
    color: var(--muted);
    background: var(--tint);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
    text-align: start;
  }

  th,
  td {
    padding: 3px 12px;
  }

  td {
    height: 39px;
    border-top: 1px solid var(--hairline);
  }

  tr:hover td {
    background: var(--page);
  }

  [data-end] {
    text-align: end;
  }
}
