export default async function mapRoutes(app) {
  app.get('/map', { config: { access: 'public' }, schema: { tags: ['Map'], summary: 'The imported map' } }, () => ({
    map: null,
  }));
}
