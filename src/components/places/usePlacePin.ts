import type { Coordinates } from '@traction/core/geo';
import { extractMapLink, parseMapLink } from '@traction/core/mapLink';
import { useState } from 'react';
import { usePosition } from '../../context/PositionContext';

export type MapLinkStatus = 'empty' | 'located' | 'unlocated';

interface PlacePin {
  pin: Coordinates | null;
  linkStatus: MapLinkStatus;
  movePin(position: Coordinates): void;
}

/** Chooses a new place's pin among the athlete's own choice, the map link and the default position. */
export function usePlacePin(initialPosition: Coordinates | undefined, linkText: string): PlacePin {
  const { position: devicePosition } = usePosition();
  // Only the first fix counts: the pin must not follow an athlete who walks away mid-form.
  const [defaultPin, setDefaultPin] = useState(initialPosition ?? devicePosition);
  if (defaultPin === null && devicePosition !== null) setDefaultPin(devicePosition);
  const [manualPin, setManualPin] = useState<{ position: Coordinates; url: string | null } | null>(
    null,
  );

  const url = extractMapLink(linkText);
  const linkPosition = parseMapLink(linkText);
  const movePin = (position: Coordinates) => setManualPin({ position, url });

  if (url === null) return { movePin, linkStatus: 'empty', pin: manualPin?.position ?? defaultPin };
  // The gym of a short link is probably elsewhere, so the default position is not used.
  if (linkPosition === null)
    return { movePin, linkStatus: 'unlocated', pin: manualPin?.position ?? null };
  const wasMovedAfterPaste = manualPin?.url === url;
  return {
    movePin,
    linkStatus: 'located',
    pin: wasMovedAfterPaste ? manualPin.position : linkPosition,
  };
}
