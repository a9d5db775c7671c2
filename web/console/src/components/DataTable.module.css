.scroller {
  flex: 0 1 auto;
  min-height: 79px;
  overflow: auto;
  overflow-anchor: none;
  border: 1px solid var(--hairline);
  border-radius: var(--radius-card);
  background: var(--surface);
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
    background: var(--surface);
    font-size: var(--mantine-font-size-xs);
    font-weight: 600;
    text-align: start;
  }

  th,
  td {
    padding: 3px 12px;
    border-bottom: 1px solid var(--hairline);
  }

  td {
    height: 39px;
    overflow-wrap: anywhere;
  }

  tr:hover td {
    background: var(--page);
  }

  [data-end] {
    text-align: end;
  }
}
