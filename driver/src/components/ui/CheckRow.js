import { Row } from './Row';

/** One line of a list to tick. */
export const CheckRow = ({ checked, onChange, ...rest }) => (
  <Row
    look={checked ? 'done' : 'task'}
    icon={checked ? 'checkbox' : 'square-outline'}
    role="checkbox"
    aria-checked={checked}
    onPress={() => onChange(!checked)}
    trailing={false}
    {...rest}
  />
);
