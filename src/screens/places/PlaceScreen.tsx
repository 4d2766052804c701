import type { Place } from '@traction/core/api/places';
import { commonRefusals } from '@traction/core/refusal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal, matchesRefusal } from '../../api/errors';
import { useFavorite, usePlace } from '../../api/places';
import { IconButton } from '../../components/IconButton';
import { HeartIcon } from '../../components/icons/HeartIcon';
import { ShareIcon } from '../../components/icons/ShareIcon';
import { PlaceDetail } from '../../components/places/PlaceDetail';
import { UnavailablePlace } from '../../components/places/UnavailablePlace';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollScreen } from '../../components/Screen';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import { useAccountGuard } from '../../navigation/useAccountGuard';

function HeaderActions({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatters();
  const { sharing } = useServices();
  const { showError } = useToast();
  const requireAccount = useAccountGuard();
  const { isFavorite, toggleFavorite } = useFavorite(place);
  const shareMessage = t('places.shareMessage', { name: formatPlaceName(place) });

  return (
    <>
      <IconButton
        icon={HeartIcon}
        label={t(isFavorite ? 'places.favorites.remove' : 'places.favorites.add')}
        color={isFavorite ? 'action' : 'text'}
        isFilled={isFavorite}
        onPress={requireAccount(toggleFavorite)}
      />
      <IconButton
        icon={ShareIcon}
        label={t('common.share')}
        onPress={() => sharing.shareLink(shareMessage, place.shareUrl).catch(showError)}
      />
    </>
  );
}

/** A park or a gym in full. It opens at once from the map's data, also offline. */
export function PlaceScreen({ route }: ScreenProps<'Place'>): ReactElement {
  const { t } = useTranslation();
  const query = usePlace(route.params.placeId);
  const place = query.data;

  if (matchesRefusal(query.error, commonRefusals.notFound)) {
    return (
      <ScrollScreen title={t('places.title')}>
        <UnavailablePlace />
      </ScrollScreen>
    );
  }
  if (!place || isRefusal(query.error)) {
    return (
      <ScrollScreen title={t('places.title')}>
        <QueryView query={query} skeletonHeights={[180, 72, 52, 96, 96]}>
          {() => null}
        </QueryView>
      </ScrollScreen>
    );
  }
  return (
    <Screen
      eyebrow={place.town}
      title={t(`places.types.${place.type}`)}
      actions={place.status === 'approved' && !query.isPartial && <HeaderActions place={place} />}
    >
      <PlaceDetail key={place.id} place={place} query={query} />
    </Screen>
  );
}
