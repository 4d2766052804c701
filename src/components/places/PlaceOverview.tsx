import type { Place } from '@traction/core/api/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaceQuery } from '../../api/places';
import { useIsOnline } from '../../api/queryClient';
import { describeError } from '../../i18n/describeError';
import { Banner } from '../Banner';
import { ContributionActions } from './ContributionActions';
import { PhotoStrip } from './PhotoStrip';
import { PlaceActions } from './PlaceActions';
import { PlaceAlerts } from './PlaceAlerts';
import { PlaceFacilities } from './PlaceFacilities';
import { PlaceHeading } from './PlaceHeading';
import { PlaceLinks } from './PlaceLinks';

interface Props {
  place: Place;
  query: PlaceQuery;
}

/** Everything above the tabs of a place. */
export function PlaceOverview({ place, query }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <PhotoStrip place={place} />
      <PlaceHeading place={place} />
      {query.error && isOnline && (
        <Banner
          message={describeError(query.error, i18n)}
          action={{ label: t('common.retry'), onPress: () => query.refetch() }}
        />
      )}
      <PlaceAlerts place={place} />
      <PlaceActions place={place} />
      <PlaceFacilities place={place} />
      {place.status === 'approved' && <ContributionActions placeId={place.id} />}
      <PlaceLinks place={place} />
    </>
  );
}
