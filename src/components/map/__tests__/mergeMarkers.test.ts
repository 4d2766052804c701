import { buildPlaceSummary } from '../../../../test/app/placeSummary';
import { mergeMarkers, UNMERGED_ZOOM } from '../mergeMarkers';

const POSITION = { lat: 45, lon: 5 };
const PLACES = [buildPlaceSummary(1, POSITION), buildPlaceSummary(2, POSITION)];

test('adds overlapping pins to the count of their cluster', () => {
  const content = mergeMarkers({ places: PLACES, clusters: [{ ...POSITION, count: 5 }] }, 12);

  expect(content).toEqual({ places: [], clusters: [{ ...POSITION, count: 7 }] });
});

test('keeps the pin of a pending place', () => {
  const pendingPlace = buildPlaceSummary(3, { ...POSITION, status: 'pending' });

  expect(mergeMarkers({ places: [...PLACES, pendingPlace], clusters: [] }, 12).places).toEqual([
    pendingPlace,
  ]);
});

test('stops merging when zoomed in fully', () => {
  expect(mergeMarkers({ places: PLACES, clusters: [] }, UNMERGED_ZOOM).places).toEqual(PLACES);
});
