import type { Amenity, Equipment, PlaceType } from '@traction/core/equipment';
import { BarsIcon } from './BarsIcon';
import { DipsIcon } from './DipsIcon';
import { GymIcon } from './GymIcon';
import type { Icon } from './IconFrame';
import { KettlebellIcon } from './KettlebellIcon';
import { LightingIcon } from './LightingIcon';
import { ParallettesIcon } from './ParallettesIcon';
import { ParkingIcon } from './ParkingIcon';
import { PullUpIcon } from './PullUpIcon';
import { RestroomsIcon } from './RestroomsIcon';
import { RingsIcon } from './RingsIcon';
import { WallBarsIcon } from './WallBarsIcon';
import { WheelchairIcon } from './WheelchairIcon';

export const EQUIPMENT_ICONS: Record<Equipment, Icon> = {
  bars: BarsIcon,
  dips: DipsIcon,
  parallettes: ParallettesIcon,
  rings: RingsIcon,
  wallbars: WallBarsIcon,
  other: KettlebellIcon,
};

export const AMENITY_ICONS: Record<Amenity, Icon> = {
  lighting: LightingIcon,
  parking: ParkingIcon,
  wheelchair: WheelchairIcon,
  restrooms: RestroomsIcon,
};

export const PLACE_TYPE_ICONS: Record<PlaceType, Icon> = { park: PullUpIcon, gym: GymIcon };
