import type { ReactionType } from '@traction/core/api/feed';
import type { ColorName } from '../../theme';
import { BicepsIcon } from '../icons/BicepsIcon';
import { ClapIcon } from '../icons/ClapIcon';
import { FireIcon } from '../icons/FireIcon';
import type { Icon } from '../icons/IconFrame';

export const REACTION_STYLES: Record<ReactionType, { icon: Icon; color: ColorName }> = {
  fire: { icon: FireIcon, color: 'notice' },
  clap: { icon: ClapIcon, color: 'data' },
  strong: { icon: BicepsIcon, color: 'action' },
};
