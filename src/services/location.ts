import type { Coordinates } from '@traction/core/geo';
import type { PermissionStatus } from './permission';

export interface PositionFix extends Coordinates {
  accuracyMeters: number;
  timestampMs: number;
}

export interface PositionOptions {
  isHighAccuracy: boolean;
  maxAgeMs: number;
  /** Lets the system ask to turn on location or precise location. Set it only after a tap. */
  allowsPrompts?: boolean;
}

export interface Location {
  /** Never shows a system prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Resolves to null when permission is missing or no fix arrives before the timeout. */
  getPosition(options: PositionOptions): Promise<PositionFix | null>;
}
