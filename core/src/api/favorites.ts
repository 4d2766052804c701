import { idParamsSchema } from './fields';
import { placeSummarySchema } from './map';
import { createPageSchema, pageQuerySchema } from './page';
import { defineRoute } from './route';

export const favoriteRoutes = {
  listFavorites: defineRoute({
    method: 'GET',
    path: '/me/favorites',
    summary: 'List your favorite places, newest first',
    access: 'athlete',
    query: pageQuerySchema,
    response: createPageSchema(placeSummarySchema),
  }),
  addFavorite: defineRoute({
    method: 'PUT',
    path: '/places/:id/favorite',
    summary: 'Add a place to your favorites',
    access: 'athlete',
    params: idParamsSchema,
  }),
  removeFavorite: defineRoute({
    method: 'DELETE',
    path: '/places/:id/favorite',
    summary: 'Remove a place from your favorites',
    access: 'athlete',
    params: idParamsSchema,
  }),
};
