// A table that draws only the rows in view, so that ten thousand open as quickly as ten.
import { Group, VisuallyHidden } from '@mantine/core';
import { useVirtualizer } from '@tanstack/react-virtual';
import { useRef } from 'react';
import classes from './DataTable.module.css';

const ROW_HEIGHT = 39;
const LEAST_SHARE = 140;

/**
 * Each column is `{ title, cell(row), width, end, unlabelled }`. Those with no `width` in pixels share what is left.
 */
export function DataTable({ label, columns, rows, rowKey = (row) => row.id }) {
  const scroller = useRef(null);
  const virtualizer = useVirtualizer({
    count: rows.length,
    getScrollElement: () => scroller.current,
    estimateSize: () => ROW_HEIGHT,
    overscan: 10,
  });
  const minWidth = columns.reduce((sum, { width = LEAST_SHARE }) => sum + width, 0);
  const inView = virtualizer.getVirtualItems();
  const above = inView[0]?.start ?? 0;
  const below = virtualizer.getTotalSize() - (inView.at(-1)?.end ?? 0);

  return (
    <div ref={scroller} className={classes.scroller} tabIndex={0} role="group" aria-label={label}>
      <table className={classes.table} aria-label={label} aria-rowcount={rows.length + 1} style={{ minWidth }}>
        <thead>
          <tr aria-rowindex={1}>
            {columns.map(({ title, width, end, unlabelled }) => (
              <th key={title} scope="col" style={{ width }} data-end={end}>
                {unlabelled ? <VisuallyHidden>{title}</VisuallyHidden> : title}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {above > 0 && <tr aria-hidden style={{ height: above }} />}
          {inView.map(({ index }) => (
            <tr key={rowKey(rows[index])} ref={virtualizer.measureElement} data-index={index} aria-rowindex={index + 2}>
              {columns.map(({ title, cell, end }) => (
                <td key={title} data-end={end}>
                  {cell(rows[index])}
                </td>
              ))}
            </tr>
          ))}
          {below > 0 && <tr aria-hidden style={{ height: below }} />}
        </tbody>
      </table>
    </div>
  );
}

/** One line of text, cut to fit, and whole under the pointer. */
export const Clipped = ({ children, muted }) => (
  <div className={muted ? 'clip muted' : 'clip'} title={children ?? undefined}>
    {children}
  </div>
);

/** A table's last column, with each row's buttons. */
export function actionsColumn(width, buttons) {
  const cell = (row) => (
    <Group gap={0} justify="end" wrap="nowrap">
      {buttons(row)}
    </Group>
  );
  return { title: 'Actions', unlabelled: true, width, cell };
}
