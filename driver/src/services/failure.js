/** Why an action failed. The screens word it by `code`; `status` is set when the server is the one who refused. */
export class Failure extends Error {
  constructor(code, { message = code, details, status, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { name: 'Failure', code, details, status });
  }
}

/** True when sending the same thing again would get the same answer. */
export const isRefusal = (error) =>
  error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status);

/** For `catch`, where what the server refuses is of no more use. */
export const unlessRefused = (error) => (isRefusal(error) ? null : Promise.reject(error));

/** Runs `task`, and gives `code` to whatever goes wrong in it, unless that is a Failure already. */
export async function failingAs(code, task) {
  try {
    return await task();
  } catch (cause) {
    throw cause instanceof Failure ? cause : new Failure(code, { cause });
  }
}
