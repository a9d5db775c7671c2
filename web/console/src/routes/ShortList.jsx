import { Title } from '@mantine/core';
import { useState } from 'react';
import { Press } from '../components/Buttons.jsx';
import { formatNumber } from '../utils/format.js';
import { RouteCard } from './RouteParts.jsx';

const MORE = 100;

/** A counted list above the routes, which starts short so that they stay in view. `children` draws one item. */
export function ShortList({ title, items, count = items.length, tone = 'warning', atFirst = 4, children }) {
  const [extra, setExtra] = useState(0);
  const shown = atFirst + extra;
  if (items.length === 0) return null;
  return (
    <RouteCard name={title}>
      <Title order={2} fz="md" px="sm" py={10} bg={`var(--${tone}-ground)`} c={tone}>
        {title} ({formatNumber(count)})
      </Title>
      <ol>{items.slice(0, shown).map(children)}</ol>
      {items.length > shown && (
        <Press variant="subtle" fullWidth radius={0} onClick={() => setExtra(extra + MORE)}>
          Show {Math.min(MORE, items.length - shown)} more
        </Press>
      )}
    </RouteCard>
  );
}
