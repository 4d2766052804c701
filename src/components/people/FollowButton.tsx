import type { Person } from '@traction/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFollowToggle } from '../../api/people';
import { useAccount } from '../../context/AccountContext';
import { Button } from '../Button';
import { CheckIcon } from '../icons/CheckIcon';
import { PersonAddIcon } from '../icons/PersonAddIcon';

interface Props {
  person: Person;
  isCompact?: boolean;
}

/** Follows or unfollows an athlete. It draws nothing for the viewer's own account. */
export function FollowButton({ person, isCompact = false }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const toggleFollow = useFollowToggle(person);
  if (person.id === userId) return null;

  const { isFollowee, displayName: name } = person;
  const icon = isFollowee ? CheckIcon : PersonAddIcon;
  return (
    <Button
      label={t(isFollowee ? 'people.following' : 'people.follow')}
      aria-label={t(isFollowee ? 'people.followingName' : 'people.followName', { name })}
      variant={isFollowee ? 'secondary' : 'primary'}
      icon={isCompact ? undefined : icon}
      isCompact={isCompact}
      onPress={toggleFollow}
    />
  );
}
