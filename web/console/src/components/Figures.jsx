import { DataList, Group, Stack, Table, Text } from '@mantine/core';

/** A row of headline figures, from `[label, value, tone]`, with any notices in `children` beside it. */
export const Figures = ({ label, figures, children }) => (
  <Group gap="sm" align="stretch" flex="none">
    <Group component="dl" aria-label={label} className="card" m={0} gap="4px 32px" px="md" py={8} flex="1 1 auto">
      {figures.map(([name, value, tone]) => (
        <div key={name}>
          <Text component="dt" size="xs" c="dimmed">
            {name}
          </Text>
          <Text component="dd" m={0} fz="lg" fw={700} c={tone}>
            {value}
          </Text>
        </div>
      ))}
    </Group>
    <Stack className="beside-figures" gap={4} flex="99 1 380px">
      {children}
    </Stack>
  </Group>
);

/** A small table of figures. The first cell of each of its `rows` names that row. */
export const FigureTable = ({ label, titles, rows, ...props }) => (
  <Table aria-label={label} ta="end" horizontalSpacing={6} borderColor="var(--hairline)" {...props}>
    <Table.Thead c="dimmed" fz="xs">
      <Table.Tr>
        {titles.map((title, i) => (
          <Table.Th key={i} ta={i > 0 ? 'end' : 'start'}>
            {title}
          </Table.Th>
        ))}
      </Table.Tr>
    </Table.Thead>
    <Table.Tbody>
      {rows.map(([name, ...figures]) => (
        <Table.Tr key={name}>
          <Table.Th scope="row" fw={400}>
            {name}
          </Table.Th>
          {figures.map((figure, i) => (
            <Table.Td key={i}>{figure}</Table.Td>
          ))}
        </Table.Tr>
      ))}
    </Table.Tbody>
  </Table>
);

/** Labelled lines, from `[label, value]` pairs. A pair with no value is left out. */
export const Facts = ({ facts }) => (
  <DataList gap={6} labelWidth={124}>
    {facts
      .filter(([, value]) => value)
      .map(([label, value], i) => (
        <DataList.Item key={i}>
          <DataList.ItemLabel>{label}</DataList.ItemLabel>
          <DataList.ItemValue className="as-typed">{value}</DataList.ItemValue>
        </DataList.Item>
      ))}
  </DataList>
);
