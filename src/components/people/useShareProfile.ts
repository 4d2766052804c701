import type { Athlete } from '@traction/core/api/users';
import { buildAppLink } from '@traction/core/links';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';

/** Returns a function that opens the share sheet with a link to `athlete`. */
export function useShareProfile(athlete: Athlete): () => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { showError } = useToast();
  return () => {
    const message = t('people.shareMessage', { name: athlete.displayName });
    sharing.shareLink(message, buildAppLink('athletes', athlete.id)).catch(showError);
  };
}
