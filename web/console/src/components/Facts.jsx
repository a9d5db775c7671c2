import { DataList } from '@mantine/core';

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
