import { Group, NativeSelect, SimpleGrid, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { Press } from '../../components/Buttons.jsx';

/** Which of the file's columns holds each field. Fields with no column are folded away unless one is needed. */
export function Mapping({
  result: { fields, headers, columns, ignored, questions, remembered },
  chosen = {},
  onChange,
}) {
  const [showsAll, setShowsAll] = useState(questions.some(({ option }) => option === 'columns'));
  const shown = fields.filter(({ field, required }) => showsAll || required || field in columns || field in chosen);
  const options = [{ value: '', label: 'None' }, ...headers.map((header) => ({ value: header, label: header }))];
  return (
    <Stack component="section" aria-label="Columns" gap="xs" p="sm" className="card" flex="none">
      <SimpleGrid minColWidth={150} spacing="xs" verticalSpacing={6}>
        {shown.map(({ field, label }) => (
          <NativeSelect
            key={field}
            size="xs"
            label={label}
            data={options}
            value={(field in chosen ? chosen[field] : columns[field]) ?? ''}
            onChange={(event) => onChange({ ...chosen, [field]: event.target.value || null })}
          />
        ))}
      </SimpleGrid>
      <Group justify="space-between" wrap="nowrap">
        <Text size="xs" c="dimmed" lineClamp={2}>
          {remembered && 'These are the columns that were chosen last time. '}
          {ignored.length > 0 ? `Ignored columns: ${ignored.join(', ')}` : 'Every column of the file is used.'}
        </Text>
        <Press size="compact-xs" h={26} variant="subtle" flex="none" onClick={() => setShowsAll(!showsAll)}>
          {showsAll ? 'Hide unused fields' : 'Show all fields'}
        </Press>
      </Group>
    </Stack>
  );
}
