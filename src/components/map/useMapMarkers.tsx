import type { Cluster, MapContent, PlaceSummary } from '@traction/core/api/map';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import type { MapMarker } from '../../services/mapView';
import { ClusterDisc } from './ClusterDisc';
import { mergeMarkers } from './mergeMarkers';
import { PlacePin } from './PlacePin';

interface Options {
  content: MapContent;
  zoom: number;
  onPlacePress(place: PlaceSummary): void;
  onClusterPress(cluster: Cluster): void;
}

export function useMapMarkers({
  content,
  zoom,
  onPlacePress,
  onClusterPress,
}: Options): MapMarker[] {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatters();

  function toPlaceMarker(place: PlaceSummary): MapMarker {
    const isPending = place.status === 'pending';
    const name = formatPlaceName(place);
    return {
      key: `${place.id}:${place.type}:${place.status}`,
      position: place,
      label: isPending ? `${name}, ${t('map.pending')}` : name,
      content: <PlacePin type={place.type} isPending={isPending} />,
      anchor: 'bottom',
      onPress: () => onPlacePress(place),
    };
  }

  function toClusterMarker(cluster: Cluster): MapMarker {
    return {
      key: `${cluster.lat}:${cluster.lon}:${cluster.count}`,
      position: cluster,
      label: t('map.cluster', { count: cluster.count }),
      content: <ClusterDisc count={cluster.count} />,
      anchor: 'center',
      onPress: () => onClusterPress(cluster),
    };
  }

  const { places, clusters } = mergeMarkers(content, zoom);
  return [...clusters.map(toClusterMarker), ...places.map(toPlaceMarker)];
}
