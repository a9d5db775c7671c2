// What Sentry's packages offer to servers and web pages. Their index files name it all, and Metro would bundle it all:
// a tenth of the app. The bundles and the tests both go without.
const PACKAGES = '@sentry-internal/(replay|replay-canvas|feedback)';
const FILES = [
  'tracing/(anthropic-ai|google-genai|langchain|langgraph|openai|vercel-ai)/\\w+',
  'integrations/(consola|mcp-server/index|requestdata|supabase|zoderrors)',
  'profiling/(index|integration)',
  'feedbackAsync|feedbackSync|reactrouter\\w*|server-runtime-client|tanstackrouter|trpc',
];

module.exports = new RegExp(`^(${PACKAGES}|\\./(${FILES.join('|')})\\.js)$`);
