import type { PlaceFileSource, SkipReason } from '@traction/core/placeFiles/placeFile';
import type { ImportReport } from './importPlaces';

const SOURCE_NAMES: Record<PlaceFileSource, string> = {
  osm: 'OpenStreetMap',
  'data-es': 'Data ES',
};

const SKIP_DESCRIPTIONS: Record<SkipReason, string> = {
  unrelated: 'neither a workout park nor a gym',
  weightsRoom: 'weights room (the register also lists those of prisons and schools)',
  notPublic: 'closed to the public',
  disused: 'disused',
  noPosition: 'no position',
  duplicateId: 'id listed twice',
  loneSign: 'sign with no station within 30 m',
};

export function formatReport(report: ImportReport): string {
  const skipCounts = Object.entries(report.skipCounts) as [SkipReason, number][];
  const formatLine = (count: number, description: string) =>
    `${String(count).padStart(8)}  ${description}`;
  return [
    formatLine(report.entryCount, `entries read from ${SOURCE_NAMES[report.source]}`),
    formatLine(report.addedParkCount, 'added as parks'),
    formatLine(report.addedGymCount, 'added as gyms'),
    formatLine(report.mergedCount, 'merged into a place within 30 m'),
    formatLine(report.knownCount, 'already imported'),
    ...skipCounts.map(([reason, count]) =>
      formatLine(count, `skipped: ${SKIP_DESCRIPTIONS[reason]}`),
    ),
    `Existing places updated: ${report.updatedPlaceCount}`,
  ].join('\n');
}
