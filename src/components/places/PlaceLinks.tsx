import type { Place } from '@traction/core/api/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { space } from '../../theme';
import { GlobeIcon } from '../icons/GlobeIcon';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DATA_SOURCES = [
  { id: 'osm', labelKey: 'places.sources.osm', url: 'https://www.openstreetmap.org/copyright' },
  { id: 'data-es', labelKey: 'places.sources.dataEs', url: 'https://equipements.sports.gouv.fr' },
] as const;

/** The credit for the open data that a place came from, and a gym's map link. */
export function PlaceLinks({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showError } = useToast();
  const links = [
    ...(place.mapLink ? [{ label: t('places.openMapLink'), url: place.mapLink }] : []),
    ...DATA_SOURCES.filter(({ id }) => place.sources.includes(id)).map(({ labelKey, url }) => ({
      label: t(labelKey),
      url,
    })),
  ];

  if (links.length === 0) return null;
  return (
    <Column>
      {links.map(({ label, url }) => (
        <Link key={url} role="link" onPress={() => system.openUrl(url).catch(showError)}>
          <GlobeIcon size={16} color="quiet" />
          <Text variant="caption" color="quiet" fill>
            {label}
          </Text>
        </Link>
      ))}
    </Column>
  );
}

const Link = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.x2}px;
  padding: 0 2px;
`;
