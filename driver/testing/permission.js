/** A system permission. Asking gives `answer`; after a refusal the system never asks again. */
export function createPermission() {
  const permission = {
    status: 'undetermined',
    answer: 'granted',
    get: async () => ({ status: permission.status, canAskAgain: permission.status !== 'denied' }),
    request() {
      if (permission.status === 'undetermined') permission.status = permission.answer;
      return permission.get();
    },
    reset: (answer = 'granted') => Object.assign(permission, { status: 'undetermined', answer }),
  };
  return permission;
}
