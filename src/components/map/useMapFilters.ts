import type { PlaceFilters } from '@traction/core/api/map';
import { omitProFilters } from '@traction/core/placeFilters';
import { useCallback, useMemo, useState } from 'react';
import { useProGate } from '../../navigation/useProGate';

export interface FilterControls {
  filters: PlaceFilters;
  isSheetOpen: boolean;
  setIsSheetOpen(isOpen: boolean): void;
  changeFilters(changes: PlaceFilters): void;
  /** Without Pro, opens the Paywall and applies `changes` after the purchase. */
  changeProFilters(changes: PlaceFilters): void;
  clearFilters(): void;
  clearProFilters(): void;
}

/** The map's filters. Their Pro parts apply only while the athlete has Pro. */
export function useMapFilters(savedFilters: PlaceFilters): FilterControls {
  const { isPro, runWithPro } = useProGate();
  const [chosenFilters, setChosenFilters] = useState(savedFilters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const filters = useMemo(
    () => (isPro ? chosenFilters : omitProFilters(chosenFilters)),
    [isPro, chosenFilters],
  );

  function changeFilters(changes: PlaceFilters): void {
    setChosenFilters(current => ({ ...current, ...changes }));
  }

  function changeProFilters(changes: PlaceFilters): void {
    if (!isPro) setIsSheetOpen(false);
    runWithPro(() => {
      changeFilters(changes);
      setIsSheetOpen(true);
    });
  }

  return {
    filters,
    isSheetOpen,
    setIsSheetOpen,
    changeFilters,
    changeProFilters,
    clearFilters: () => setChosenFilters({}),
    clearProFilters: useCallback(() => setChosenFilters(omitProFilters), []),
  };
}
