/** Why a user can't be given a route, or null when they can. */
export const whyNotDriving = ({ active, role }) =>
  !active ? 'Deactivated' : role === 'driver' ? null : 'Not a driver';

/** The active drivers as a select's options, with `current` kept, and marked, if they can no longer be chosen. */
export function driverOptions(users = [], current) {
  const options = users
    .filter((user) => !whyNotDriving(user) || user.id === current?.id)
    .map((user) => {
      const why = whyNotDriving(user);
      return { value: user.id, label: why ? `${user.displayName} (${why.toLowerCase()})` : user.displayName };
    });
  // The users may still be loading.
  return options.length === 0 && current?.id ? [{ value: current.id, label: current.displayName }] : options;
}
