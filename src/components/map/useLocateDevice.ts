import type { Coordinates } from '@traction/core/geo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePosition } from '../../context/PositionContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';

interface DeviceLocator {
  isLocating: boolean;
  /** Resolves to null, after a toast that says why, when there is no position. */
  locateDevice(): Promise<Coordinates | null>;
}

export function useLocateDevice(): DeviceLocator {
  const { t } = useTranslation();
  const { location, system } = useServices();
  const { showToast } = useToast();
  const { locate } = usePosition();
  const [isLocating, setIsLocating] = useState(false);

  async function explainMissingPosition(): Promise<void> {
    if ((await location.getPermission()) === 'granted') {
      showToast({ message: t('map.locationUnavailable'), tone: 'error' });
    } else {
      const action = { label: t('common.openSettings'), onPress: () => system.openAppSettings() };
      showToast({ message: t('map.locationDenied'), tone: 'info', action });
    }
  }

  async function locateDevice(): Promise<Coordinates | null> {
    setIsLocating(true);
    const position = await locate().finally(() => setIsLocating(false));
    if (!position) await explainMissingPosition();
    return position;
  }

  return { isLocating, locateDevice };
}
