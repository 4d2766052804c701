import { GOALS, LEVELS } from '@traction/core/profile';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { space } from '../../theme';
import { ChoiceCard } from '../ChoiceCard';
import { BoltIcon } from '../icons/BoltIcon';
import { FlameIcon } from '../icons/FlameIcon';
import { GymIcon } from '../icons/GymIcon';
import { PullUpIcon } from '../icons/PullUpIcon';
import { RingsIcon } from '../icons/RingsIcon';
import { StepsIcon } from '../icons/StepsIcon';
import { StopwatchIcon } from '../icons/StopwatchIcon';
import { Column } from '../Layout';
import { FormTextField } from '../TextField';
import type { ProfileFieldProps } from './profileForm';

const LEVEL_ICONS = { beginner: StepsIcon, intermediate: PullUpIcon, advanced: BoltIcon };
const GOAL_ICONS = {
  strength: GymIcon,
  skills: RingsIcon,
  endurance: StopwatchIcon,
  weight: FlameIcon,
};

/** The display name input. */
export function NameField({ control }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="displayName"
      label={t('accounts.profile.name')}
      hint={t('accounts.profile.nameHint')}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}

/** The choice of one training level. */
export function LevelField({ control }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'level' });
  return (
    <Column role="radiogroup" aria-label={t('accounts.profile.level')} $gap={space.x2}>
      {LEVELS.map(level => (
        <ChoiceCard
          key={level}
          icon={LEVEL_ICONS[level]}
          title={t(`common.levels.${level}`)}
          subtitle={t(`accounts.profile.levels.${level}`)}
          isSelected={field.value === level}
          onPress={() => field.onChange(level)}
        />
      ))}
    </Column>
  );
}

/** The choice of any number of goals. */
export function GoalsField({ control }: ProfileFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'goals' });
  return (
    <Column $gap={space.x2}>
      {GOALS.map(goal => {
        const isSelected = field.value.includes(goal);
        return (
          <ChoiceCard
            key={goal}
            role="checkbox"
            icon={GOAL_ICONS[goal]}
            title={t(`common.goals.${goal}`)}
            subtitle={t(`accounts.profile.goalHints.${goal}`)}
            isSelected={isSelected}
            onPress={() =>
              field.onChange(
                isSelected ? field.value.filter(item => item !== goal) : [...field.value, goal],
              )
            }
          />
        );
      })}
    </Column>
  );
}
