import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlace } from '../../api/places';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { PinIcon } from '../icons/PinIcon';
import { ListGroup, ListRow } from '../ListRow';

interface Props {
  placeId: string;
}

/** A link to the place of a workout. */
export function SessionPlaceRow({ placeId }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatters();
  const navigation = useStackNavigation();
  const { data: place } = usePlace(placeId);
  return (
    <ListGroup>
      <ListRow
        icon={PinIcon}
        title={t('history.session.openPlace')}
        subtitle={place && formatPlaceName(place)}
        onPress={() => navigation.navigate('Place', { placeId })}
      />
    </ListGroup>
  );
}
