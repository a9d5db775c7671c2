import { DataList, Group, Text } from '@mantine/core';

/** Labelled lines, from `[label, value]` pairs. A pair with no value is left out. */
export const Facts = ({ facts }) => (
  <DataList gap={6} labelWidth={110}>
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

/** A row of headline figures, from `[label, value, tone]`. */
export const Figures = ({ label, figures }) => (
  <Group component="dl" aria-label={label} m={0} gap={32} px="md" py={8} bg="var(--tint)" bdrs="lg" flex="none">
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
);
