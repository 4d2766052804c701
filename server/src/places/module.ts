import { checkInRoutes } from '@traction/core/api/checkIns';
import { correctionRoutes } from '@traction/core/api/corrections';
import { favoriteRoutes } from '@traction/core/api/favorites';
import { photoRoutes } from '@traction/core/api/photos';
import { placeRoutes } from '@traction/core/api/places';
import { reportRoutes } from '@traction/core/api/reports';
import { reviewRoutes } from '@traction/core/api/reviews';
import { submissionRoutes } from '@traction/core/api/submissions';
import type { Module } from '../module';
import { createCheckIn } from './checkIns';
import { createCorrection } from './corrections';
import { createPlace, listDuplicates } from './creation';
import { getPlace } from './detail';
import { addFavorite, listFavorites, removeFavorite } from './favorites';
import { addPhotos, deletePhoto, listPhotos } from './photos';
import { createReport } from './reports';
import { deleteReview, listReviews, saveReview } from './reviews';
import { sendSharePage } from './sharePage';
import { listSubmissions } from './submissions';
import { saveVote, withdrawVote } from './votes';

export const placesModule: Module = {
  registerRoutes(router, context) {
    router.add(placeRoutes.createPlace, ({ caller, body }) => createPlace(context, caller, body));
    router.add(placeRoutes.listDuplicates, ({ caller, query }) =>
      listDuplicates(context, caller, query),
    );
    router.add(placeRoutes.getPlace, ({ caller, params }) => getPlace(context, caller, params.id));
    router.add(placeRoutes.getSharePage, ({ reply, locale, params }) =>
      sendSharePage(context, reply, locale, params.id),
    );

    router.add(placeRoutes.saveVote, ({ caller, params, body }) =>
      saveVote(context, caller, params, body.present),
    );
    router.add(placeRoutes.withdrawVote, ({ caller, params }) =>
      withdrawVote(context, caller, params),
    );

    router.add(reviewRoutes.listReviews, ({ caller, params, query }) =>
      listReviews(context, caller, params.id, query),
    );
    router.add(reviewRoutes.saveReview, ({ caller, params, body }) =>
      saveReview(context, caller, params.id, body),
    );
    router.add(reviewRoutes.deleteReview, ({ caller, params, query }) =>
      deleteReview(context, caller, params.id, query.deletedAt),
    );

    router.add(photoRoutes.listPhotos, ({ caller, params, query }) =>
      listPhotos(context, caller, params.id, query),
    );
    router.add(photoRoutes.addPhotos, ({ caller, params, body }) =>
      addPhotos(context, caller, params.id, body.mediaIds),
    );
    router.add(photoRoutes.deletePhoto, ({ caller, params }) =>
      deletePhoto(context, caller, params.id),
    );

    router.add(favoriteRoutes.listFavorites, ({ caller, query }) =>
      listFavorites(context, caller, query),
    );
    router.add(favoriteRoutes.addFavorite, ({ caller, params }) =>
      addFavorite(context, caller, params.id),
    );
    router.add(favoriteRoutes.removeFavorite, ({ caller, params }) =>
      removeFavorite(context, caller, params.id),
    );

    router.add(checkInRoutes.createCheckIn, ({ caller, params, body }) =>
      createCheckIn(context, caller, params.id, body),
    );
    router.add(reportRoutes.createReport, ({ caller, params, body }) =>
      createReport(context, caller, params.id, body),
    );
    router.add(correctionRoutes.createCorrection, ({ caller, params, body }) =>
      createCorrection(context, caller, params.id, body),
    );
    router.add(submissionRoutes.listSubmissions, ({ caller, query }) =>
      listSubmissions(context, caller, query),
    );
  },
};
