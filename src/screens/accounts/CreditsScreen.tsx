import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { ListGroup, ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../utils/useAsyncAction';

const SOURCES = [
  { key: 'osm', name: 'OpenStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'dataEs', name: 'Data ES', url: 'https://equipements.sports.gouv.fr' },
  { key: 'geoNames', name: 'GeoNames', url: 'https://www.geonames.org' },
  { key: 'dbIp', name: 'IP Geolocation by DB-IP', url: 'https://db-ip.com' },
  { key: 'inter', name: 'Inter', url: 'https://github.com/rsms/inter' },
] as const;

/** Credits the open data and the typeface that Traction uses. */
export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const openUrl = useAsyncAction(useServices().system.openUrl).run;
  return (
    <ScrollScreen title={t('settings.credits.title')}>
      <Card glowColor="action">
        <BrandMark size={44} />
        <Text>{t('settings.credits.message')}</Text>
      </Card>
      <ListGroup>
        {SOURCES.map(({ key, name, url }) => (
          <ListRow
            key={key}
            title={name}
            subtitle={t(`settings.credits.${key}`)}
            onPress={() => openUrl(url)}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
