import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { ListGroup, ListRow } from '../ListRow';
import { Sheet } from '../Sheet';

const SOURCES = [
  { key: 'osm', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'dataEs', url: 'https://equipements.sports.gouv.fr' },
  { key: 'geoNames', url: 'https://www.geonames.org' },
  { key: 'dbIp', url: 'https://db-ip.com' },
] as const;

/** Credits the open data behind the map, with a link to each source. */
export function DataCreditsSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { showError } = useToast();
  return (
    <Sheet title={t('map.credits.title')} onClose={onClose}>
      <ListGroup>
        {SOURCES.map(({ key, url }) => (
          <ListRow
            key={key}
            title={t(`map.credits.${key}.title`)}
            subtitle={t(`map.credits.${key}.subtitle`)}
            onPress={() => system.openUrl(url).catch(showError)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
