import { waitFor } from '@testing-library/react-native';
import { mapRoutes } from '@traction/core/api/map';
import { isWithinBounds } from '@traction/core/mapGeometry';
import { matchesFilters, selectNearest } from '@traction/core/placeFilters';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Pressable } from 'react-native';
import { toRegion, toViewport } from '../../src/native/mapRegion';
import { createTestDevice } from './renderApp';

const MAP_SIZE = { width: 390, height: 600 };

/** A test device whose API serves `places`, and whose map renders each marker as a button. */
export function createMapDevice(places = []) {
  const device = createTestDevice();
  const map = { camera: null, setCamera: null };

  device.services.MapView = function FakeMapView({
    ref,
    initialCamera,
    markers,
    onViewportChange,
  }) {
    const [camera, setCamera] = useState(initialCamera);
    useImperativeHandle(ref, () => ({ moveCamera: setCamera }));
    useEffect(() => {
      Object.assign(map, { camera, setCamera });
      onViewportChange?.(toViewport(toRegion(camera, MAP_SIZE), MAP_SIZE));
    }, [camera, onViewportChange]);
    return markers.map(({ key, label, onPress }) => (
      <Pressable key={key} role="button" aria-label={label} onPress={onPress} />
    ));
  };

  device.api.on(mapRoutes.getViewport, ({ query }) => {
    const [west, south, east, north] = query.bbox;
    const bounds = { west, south, east, north };
    return {
      places: places.filter(place => isWithinBounds(place, bounds) && matchesFilters(place, query)),
      clusters: [],
    };
  });
  device.api.on(mapRoutes.listNearest, ({ query }) => ({
    items: selectNearest(places, query, query),
    nextCursor: null,
  }));

  /** The place cache is written some time after a response. */
  function waitForStoredText(text) {
    return waitFor(() =>
      expect([...device.services.storage.items.values()].join()).toContain(text),
    );
  }

  return { ...device, map, waitForStoredText };
}
