import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStackNavigation } from '../../navigation/useStackNavigation';
import { PinIcon } from '../icons/PinIcon';
import { ListGroup, ListRow } from '../ListRow';

interface Props {
  placeId: string;
}

/** A link to the place of a workout. */
export function SessionPlaceRow({ placeId }: Props): ReactElement {
  const { t } = useTranslation();

  const navigation = useStackNavigation();

  return (
    <ListGroup>
      <ListRow
        icon={PinIcon}
        title={t('history.session.openPlace')}
        onPress={() => navigation.navigate('Place', { placeId })}
      />
    </ListGroup>
  );
}
