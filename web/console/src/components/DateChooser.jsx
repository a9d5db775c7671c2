import { Group, TextInput } from '@mantine/core';
import { chevronBack, chevronForward } from 'ionicons/icons';
import { useState } from 'react';
import { useClock } from '../api/queries.js';
import { useChosenDate } from '../utils/chosen-date.js';
import { addDays, isDate } from '../utils/org-clock.js';
import { IconPress, Press } from './Buttons.jsx';

export function DateChooser() {
  const today = useClock().today();
  const [date, setDate] = useChosenDate();
  // A date passes through unfinished values while it is typed.
  const [unfinished, setUnfinished] = useState(null);
  const type = ({ target: { value } }) => {
    setUnfinished(isDate(value) ? null : value);
    if (isDate(value)) setDate(value);
  };
  return (
    <Group gap={4} wrap="nowrap">
      <IconPress icon={chevronBack} label="Previous day" onClick={() => setDate(addDays(date, -1))} />
      <TextInput
        type="date"
        aria-label="Date"
        value={unfinished ?? date}
        onChange={type}
        onBlur={() => setUnfinished(null)}
      />
      <IconPress icon={chevronForward} label="Next day" onClick={() => setDate(addDays(date, 1))} />
      {date !== today && (
        <Press variant="subtle" px="sm" onClick={() => setDate(today)}>
          Today
        </Press>
      )}
    </Group>
  );
}
