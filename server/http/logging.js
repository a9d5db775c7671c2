// Logs hold no URL, header, body or database detail, since those carry tokens, passwords and addresses.
const withoutQuotedValues = (text) => text?.replace(/(["'<])[^\n]*?["'>]|\S+@\S+/g, '…');

function describeError(error) {
  const frames = error?.stack?.split('\n').filter((line) => line.startsWith('    at '));
  return {
    type: error?.name,
    code: error?.code,
    message: withoutQuotedValues(error?.message),
    stack: frames?.join('\n'),
  };
}

// The log may be a file on the disk that has just filled up. A line that can't be written must not end the server.
function standardOutput() {
  if (process.stdout.listenerCount('error') === 0) process.stdout.on('error', () => null);
  return process.stdout;
}

export const loggerOptions = (config, { stream = standardOutput(), isMuted }) => ({
  level: config.logLevel,
  stream,
  hooks: {
    logMethod(entry, write) {
      if (!isMuted()) write.apply(this, entry);
    },
  },
  serializers: {
    err: describeError,
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  },
});
