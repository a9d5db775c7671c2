/** The active drivers as a select's options, with `current` kept even if they can no longer be chosen. */
export function driverOptions(users = [], current) {
  const drivers = users.filter((user) => user.role === 'driver' && user.active);
  const isListed = !current?.id || drivers.some((driver) => driver.id === current.id);
  return [...drivers, ...(isListed ? [] : [current])].map(({ id, displayName }) => ({ value: id, label: displayName }));
}
