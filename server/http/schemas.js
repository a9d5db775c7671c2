import { parseOrRefuse } from '../util/errors.js';

/** Requests are parsed with their route's zod schemas. Reply schemas describe the API, and only tests check them. */
export function useSchemas(app, { checkReplies }) {
  app.setValidatorCompiler(({ schema, httpPart }) => (input) => {
    try {
      // A call whose fields are all optional may come with no body at all.
      return { value: parseOrRefuse(schema, input ?? {}, httpPart) };
    } catch (error) {
      return { error };
    }
  });

  app.setSerializerCompiler(({ schema }) => (value) => {
    const json = JSON.stringify(value);
    if (checkReplies) schema.parse?.(JSON.parse(json));
    return json;
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}
