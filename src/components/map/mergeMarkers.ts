import type { Cluster, MapContent, PlaceSummary } from '@traction/core/api/map';
import { projectCoordinates, TILE_SIZE, type MapPoint } from '@traction/core/mapGeometry';

const MIN_MARKER_SPACING = 44;
// From this zoom on, pins may overlap: places at one address would otherwise never separate.
export const UNMERGED_ZOOM = 17;

interface MarkerGroup extends Cluster {
  point: MapPoint;
  place: PlaceSummary | null;
}

function toGroup({ lat, lon, count }: Cluster, place: PlaceSummary | null): MarkerGroup {
  return { lat, lon, count, place, point: projectCoordinates({ lat, lon }) };
}

/** Merges the markers that would overlap at `zoom`. A pending place always keeps its own pin. */
export function mergeMarkers(content: MapContent, zoom: number): MapContent {
  if (zoom >= UNMERGED_ZOOM) return content;
  const minSpacing = MIN_MARKER_SPACING / (TILE_SIZE * 2 ** zoom);
  // A fixed order keeps each group at the same position from one response to the next.
  const markers = [
    ...content.clusters.map(cluster => toGroup(cluster, null)),
    ...content.places
      .filter(place => place.status !== 'pending')
      .map(place => toGroup({ ...place, count: 1 }, place)),
  ].sort((a, b) => b.count - a.count || a.lat - b.lat);

  const groups: MarkerGroup[] = [];
  for (const marker of markers) {
    const overlappedGroup = groups.find(
      ({ point }) => Math.hypot(point.x - marker.point.x, point.y - marker.point.y) < minSpacing,
    );
    if (overlappedGroup) {
      overlappedGroup.count += marker.count;
      overlappedGroup.place = null;
    } else {
      groups.push(marker);
    }
  }

  return {
    places: [
      ...groups.flatMap(group => group.place ?? []),
      ...content.places.filter(place => place.status === 'pending'),
    ],
    clusters: groups
      .filter(group => !group.place)
      .map(({ lat, lon, count }) => ({ lat, lon, count })),
  };
}
