/** Made-up accounts that only the dev server accepts. */
export const TEST_LOGINS = {
  athlete: { subject: 'demo-athlete', name: 'Demo Athlete' },
  newcomer: { subject: 'demo-newcomer', name: 'Demo Newcomer' },
  moderator: { subject: 'moderator', name: 'Demo Moderator' },
};
