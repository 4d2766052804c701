import { focusManager } from '@tanstack/react-query';
import { geoRoutes } from '@traction/core/api/map';
import { SECOND_MS } from '@traction/core/duration';
import type { Coordinates } from '@traction/core/geo';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useApiQuery } from '../api/hooks';
import type { PositionOptions } from '../services/location';
import type { PermissionStatus } from '../services/permission';
import { createRequiredContext } from '../utils/requiredContext';
import { useServices } from './ServicesContext';

export const FRANCE_CENTER: Coordinates = { lat: 46.6, lon: 2.4 };

const POSITION_OPTIONS = { isHighAccuracy: true, maxAgeMs: 30 * SECOND_MS };

export type CenterSource = 'device' | 'ip' | 'default';

interface Position {
  /** The device's last fix. Null without permission, and until a fix arrives. */
  position: Coordinates | null;
  /** The device's position, else that of its IP address, else the center of France. */
  center: Coordinates;
  centerSource: CenterSource;
  permission: PermissionStatus;
  /** Asks for permission if needed, then for a fix. Resolves to null when either is missing. */
  locate(): Promise<Coordinates | null>;
  /** Like `locate`, but never shows a system prompt. */
  refreshPosition(): Promise<Coordinates | null>;
}

const [PositionContext, usePosition] = createRequiredContext<Position>('PositionProvider');
export { usePosition };

/** Reads the position at launch and on each return to the foreground. It never tracks the device. */
export function PositionProvider({ children }: { children: ReactNode }): ReactElement {
  const { location } = useServices();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [hasDeviceAnswered, setHasDeviceAnswered] = useState(false);

  const readPosition = useCallback(
    async (status: PermissionStatus, options: PositionOptions) => {
      setPermission(status);
      const isGranted = status === 'granted';
      const fix = isGranted ? await location.getPosition(options) : null;
      const coordinates = fix && { lat: fix.lat, lon: fix.lon };
      // After a timeout, the previous fix is still the best estimate.
      if (coordinates || !isGranted) setPosition(coordinates);
      setHasDeviceAnswered(true);
      return coordinates;
    },
    [location],
  );
  const locate = useCallback(
    async () =>
      readPosition(await location.requestPermission(), {
        ...POSITION_OPTIONS,
        allowsPrompts: true,
      }),
    [location, readPosition],
  );
  const refreshPosition = useCallback(
    async () => readPosition(await location.getPermission(), POSITION_OPTIONS),
    [location, readPosition],
  );

  useEffect(() => {
    void refreshPosition();
    return focusManager.subscribe(isFocused => isFocused && refreshPosition());
  }, [refreshPosition]);

  const ipQuery = useApiQuery(
    geoRoutes.getIpPosition,
    {},
    { enabled: hasDeviceAnswered && position === null },
  );
  const ipPosition = ipQuery.data?.position;

  const value = useMemo<Position>(() => {
    const shared = { position, permission, locate, refreshPosition };
    if (position) return { ...shared, center: position, centerSource: 'device' };
    if (ipPosition) return { ...shared, center: ipPosition, centerSource: 'ip' };
    return { ...shared, center: FRANCE_CENTER, centerSource: 'default' };
  }, [position, ipPosition, permission, locate, refreshPosition]);

  return <PositionContext value={value}>{children}</PositionContext>;
}
