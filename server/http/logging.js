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

export const loggerOptions = (config, stream) => ({
  level: config.logLevel,
  stream,
  serializers: {
    err: describeError,
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  },
});
