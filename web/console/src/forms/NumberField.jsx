import { TextInput } from '@mantine/core';

/** Keeps every character that is typed, for `typedNumber` to read or refuse. Dropping one would turn 1:30 into 130. */
export const NumberField = ({ onChange, ...props }) => (
  <TextInput autoComplete="off" {...props} onChange={(event) => onChange(event.target.value)} />
);
