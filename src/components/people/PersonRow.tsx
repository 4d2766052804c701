import type { Person } from '@traction/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AthleteRow } from './AthleteRow';
import { FollowButton } from './FollowButton';

interface Props {
  person: Person;
  subtitle?: string;
}

/** An athlete with the follow button. */
export function PersonRow({ person, subtitle }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <AthleteRow
      athlete={person}
      subtitle={person.isFollower ? t('people.followsYou') : subtitle}
      trailing={<FollowButton person={person} isCompact />}
    />
  );
}
