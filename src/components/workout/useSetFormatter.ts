import type { WorkoutSet } from '@traction/core/api/sessions';
import type { PlanItem } from '@traction/core/api/training';
import { convertFromKg, LOAD_DECIMAL_COUNT } from '@traction/core/workout/load';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../context/PreferencesContext';
import { useFormatters } from '../../i18n/format';

/** Returns a function that writes a signed load in the athlete's unit: "+10 kg", "−45 lb". */
export function useLoadFormatter(): (loadKg: number) => string {
  const { formatNumber } = useFormatters();
  const { weightUnit } = usePreferences().preferences;
  return useCallback(
    loadKg => {
      const magnitude = formatNumber(
        convertFromKg(Math.abs(loadKg), weightUnit),
        LOAD_DECIMAL_COUNT,
      );
      return `${loadKg < 0 ? '−' : '+'}${magnitude}\u00a0${weightUnit}`;
    },
    [formatNumber, weightUnit],
  );
}

/** Returns a function that writes a set: "8 reps", "12 s" or "8 × +10 kg". */
export function useSetFormatter(): (
  set: Pick<WorkoutSet, 'reps' | 'holdSec' | 'loadKg'>,
) => string {
  const { t } = useTranslation();
  const formatLoad = useLoadFormatter();
  return useCallback(
    ({ reps = 0, holdSec, loadKg }) => {
      const holdText = holdSec === undefined ? null : t('common.seconds', { count: holdSec });
      if (loadKg) return `${holdText ?? reps}\u00a0×\u00a0${formatLoad(loadKg)}`;
      return holdText ?? t('common.reps', { count: reps });
    },
    [t, formatLoad],
  );
}

/** "3 × 8" or "3 × 20 s". */
export function formatTarget({
  sets,
  reps,
  holdSec,
}: Pick<PlanItem, 'sets' | 'reps' | 'holdSec'>): string {
  return holdSec === undefined
    ? `${sets}\u00a0×\u00a0${reps}`
    : `${sets}\u00a0×\u00a0${holdSec}\u00a0s`;
}
