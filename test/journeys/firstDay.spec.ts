import { recordRoutes } from '@traction/core/api/records';
import { expect, test } from '../support/journey';
import { createVideoFile, SHOULD_SKIP_VIDEO_TESTS, VIDEO_SKIP_REASON } from '../support/videos';

const FRENCH_INSTALL = { locale: 'fr-FR', controls: { login: { subject: 'new', name: 'Zoé' } } };

async function signUp(phone) {
  await phone.tapButton('Continuer avec Google');
  await phone.page.getByRole('radio', { name: 'Intermédiaire' }).click();
  for (const stepNumber of [1, 2, 3]) {
    await phone.getText(`Étape ${stepNumber} sur 4`).waitFor();
    await phone.tapButton('Continuer');
  }
  await phone.tapButton('Trouver mon parc');
}

async function checkInAndLogPullUps(phone) {
  await phone.tapButton('Check-in');
  await phone.tapButton('Valider le check-in');
  await phone.tapButton('M’entraîner ici');
  await phone.page.getByRole('radio', { name: 'Pull', exact: true }).click();
  await phone.tapButton('Démarrer la séance');
  await phone.tapButton('Valider la série 1');
  await phone.tapButton('Terminer');
  await phone.tapButton('Terminer la séance');
}

async function submitOfferedRecord(phone) {
  await phone.tapButton('Filmer : Tractions');
  await phone.tapButton(/^Filmer ou choisir une vidéo/);
  await phone.pickFiles(
    () => phone.tapButton('Choisir dans la galerie'),
    await createVideoFile(14),
  );
  await phone.tapButton('Faire valider');
  await phone.getButton('Retirer').waitFor();
  await phone.tapButton('Retour');
}

async function approvePendingRecord(moderator) {
  const { items } = await moderator.call(recordRoutes.listPendingRecords);
  await moderator.call(recordRoutes.decideRecord, {
    params: { id: items[0].id },
    body: { decision: 'approve' },
  });
}

test('in French, a new athlete goes from a park to the story of a record', async ({
  server,
  openPhone,
}) => {
  test.skip(SHOULD_SKIP_VIDEO_TESTS, VIDEO_SKIP_REASON);
  await server.insertPlace({ equipment: ['bars'] });
  const phone = await openPhone(FRENCH_INSTALL);

  await signUp(phone);
  await phone.tapButton(/^Test Park/);
  await checkInAndLogPullUps(phone);
  await submitOfferedRecord(phone);
  await expect(phone.getText('Séance terminée')).toBeVisible();
  await expect(phone.getText('Ça vaut un record')).toBeHidden();
  await phone.tapButton('Terminé');

  await approvePendingRecord(await server.createModerator());
  await phone.openTab('Profil');
  await phone.tapButton('Mon activité');
  await phone.tapButton(/^6\sreps Tractions/);
  await phone.getButton('Partager').waitFor();
  await expect(phone.getButton(/^Test Park/)).toBeVisible();
  await phone.tapButton('Partager');

  await expect(phone.getText('Ta story')).toBeVisible();
});
