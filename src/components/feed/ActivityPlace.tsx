import type { PlaceReference } from '@traction/core/api/map';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { radius, space } from '../../theme';
import { ChevronRightIcon } from '../icons/ChevronRightIcon';
import { PinIcon } from '../icons/PinIcon';
import { IconTile } from '../IconTile';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  place: PlaceReference;
  /** A tile for a check-in, where the place is the subject. Otherwise one quiet line. */
  isProminent: boolean;
}

/** The place of an activity, which opens its page. */
export function ActivityPlace({ place, isProminent }: Props): ReactElement {
  const { formatPlaceName } = useFormatters();
  const navigation = useStackNavigation();
  const openPlace = () => navigation.push('Place', { placeId: place.id });

  if (!isProminent) {
    return (
      <Line onPress={openPlace}>
        <PinIcon size={16} color="action" />
        <Text variant="captionStrong" color="action" numberOfLines={2}>
          {formatPlaceName(place)}
        </Text>
      </Line>
    );
  }
  return (
    <Tile onPress={openPlace}>
      <IconTile icon={PinIcon} />
      <Column $fill>
        <Text variant="bodyStrong">{formatPlaceName(place)}</Text>
        {place.name && place.town ? (
          <Text variant="caption" color="quiet">
            {place.town}
          </Text>
        ) : null}
      </Column>
      <ChevronRightIcon size={18} color="quiet" />
    </Tile>
  );
}

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  margin: -${space.x2}px 0;
  padding: ${space.x2}px 0;
`;

const Tile = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.x3}px;
  padding: ${space.x3}px;
  border-radius: ${radius.button}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;
