import type { PlaceSummary, Town } from '@traction/core/api/map';
import { isWithinBounds } from '@traction/core/mapGeometry';
import { commonRefusals } from '@traction/core/refusal';
import type { Coordinates } from '@traction/core/geo';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { matchesRefusal } from '../../api/errors';
import { useMapContent } from '../../api/map';
import { Page } from '../../components/Layout';
import { FilterSheet } from '../../components/map/FilterSheet';
import { MapButtons } from '../../components/map/MapButtons';
import { MapPanel } from '../../components/map/MapPanel';
import { MapStatus } from '../../components/map/MapStatus';
import { MapToolbar } from '../../components/map/MapToolbar';
import { NearestList } from '../../components/map/NearestList';
import { SearchResultList } from '../../components/map/SearchResultList';
import { ToolbarBackdrop } from '../../components/map/ToolbarBackdrop';
import { useMapCamera } from '../../components/map/useMapCamera';
import { useMapFilters } from '../../components/map/useMapFilters';
import { useMapMarkers } from '../../components/map/useMapMarkers';
import { useMapSearch } from '../../components/map/useMapSearch';
import { COLLAPSED_PANEL_HEIGHT } from '../../components/map/usePanelMotion';
import { StorageGate } from '../../components/StorageGate';
import { useAccount } from '../../context/AccountContext';
import { usePosition } from '../../context/PositionContext';
import { useServices } from '../../context/ServicesContext';
import { useAccountGuard } from '../../navigation/useAccountGuard';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { MapViewport } from '../../services/mapView';
import { readMapState, writeMapState, type MapState } from '../../storage/mapState';
import { radius } from '../../theme';

const PLACE_ZOOM = 16;
const TOWN_ZOOM = 13;
const CITY_ZOOM = 12;
const CITY_POPULATION = 100_000;
const CLUSTER_ZOOM_STEP = 2;

/** The map of parks and gyms, with its search, filters and list of the nearest places. */
export function MapScreen(): ReactElement {
  const { store } = useAccount();
  const load = useCallback(() => readMapState(store), [store]);
  return <StorageGate load={load}>{state => <RestoredMap savedState={state} />}</StorageGate>;
}

function RestoredMap({ savedState }: { savedState: MapState }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { store } = useAccount();
  const { position } = usePosition();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useStackNavigation();
  const requireAccount = useAccountGuard();

  const camera = useMapCamera(savedState.camera);
  const search = useMapSearch();
  const filterControls = useMapFilters(savedState.filters);
  const { filters, clearFilters, clearProFilters } = filterControls;
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const { center, zoom } = viewport ?? camera.initialCamera;
  const content = useMapContent(viewport, filters);

  useEffect(() => {
    void writeMapState(store, { filters, camera: { center, zoom } });
  }, [store, filters, center, zoom]);

  // The server can know of a lapse before the phone does.
  const hasProLapsed = matchesRefusal(content.error, commonRefusals.proRequired);
  useEffect(() => {
    if (hasProLapsed) clearProFilters();
  }, [hasProLapsed, clearProFilters]);

  const isInView = (point: Coordinates) =>
    viewport !== null && isWithinBounds(point, viewport.bounds);
  const isAroundDevice = position !== null && isInView(position);
  const origin = isAroundDevice ? position : center;
  const isViewportEmpty =
    content.isCurrent && ![...content.data.places, ...content.data.clusters].some(isInView);

  const openPlace = useCallback(
    (place: PlaceSummary) => navigation.navigate('Place', { placeId: place.id }),
    [navigation],
  );
  const addPlace = requireAccount(() =>
    navigation.navigate('AddPlace', isAroundDevice ? undefined : { position: center }),
  );

  function showTown(town: Town): void {
    search.closeSearch();
    camera.moveCamera(town, town.population >= CITY_POPULATION ? CITY_ZOOM : TOWN_ZOOM);
  }

  function showPlace(place: PlaceSummary): void {
    search.closeSearch();
    camera.moveCamera(place, PLACE_ZOOM);
    openPlace(place);
  }

  const markers = useMapMarkers({
    content: content.data,
    zoom,
    onPlacePress: openPlace,
    onClusterPress: cluster => camera.moveCamera(cluster, zoom + CLUSTER_ZOOM_STEP),
  });

  return (
    <Page>
      <MapArea aria-hidden={search.isOpen} onTouchStart={camera.stopAutoCentering}>
        <MapView
          ref={camera.mapRef}
          initialCamera={camera.initialCamera}
          markers={markers}
          userPosition={position}
          bottomInset={radius.sheet}
          onViewportChange={setViewport}
        />
      </MapArea>
      <ToolbarBackdrop />
      <Overlay
        $isOpaque={search.isOpen}
        pointerEvents={search.isOpen ? 'auto' : 'box-none'}
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <MapToolbar search={search} filterControls={filterControls} />
        <MapStatus
          hasFailed={content.error !== null && !hasProLapsed && !search.isOpen}
          onRetry={content.refetch}
        />
        {search.isOpen ? (
          <SearchResultList
            text={search.text}
            origin={origin}
            onTownPress={showTown}
            onPlacePress={showPlace}
          />
        ) : (
          <>
            <MapButtons
              isLocating={camera.isLocating}
              onLocate={camera.centerOnDevice}
              onAddPlace={addPlace}
            />
            <MapPanel
              title={t(isAroundDevice ? 'map.nearest.aroundYou' : 'map.nearest.aroundCenter')}
            >
              <NearestList
                origin={origin}
                filters={filters}
                isViewportEmpty={isViewportEmpty}
                onPlacePress={openPlace}
                onAddPlace={addPlace}
                onClearFilters={clearFilters}
              />
            </MapPanel>
          </>
        )}
      </Overlay>
      {filterControls.isSheetOpen && <FilterSheet controls={filterControls} />}
    </Page>
  );
}

// The map runs under the panel's rounded corners.
const MapArea = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: ${COLLAPSED_PANEL_HEIGHT - radius.sheet}px;
  left: 0;
`;

const Overlay = styled.View<{ $isOpaque: boolean }>`
  flex: 1;
  background-color: ${({ theme, $isOpaque }) => ($isOpaque ? theme.colors.page : 'transparent')};
`;
