import { peopleRoutes } from '@traction/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../api/hooks';
import { useUser } from '../../context/AuthContext';
import { space } from '../../theme';
import { Button } from '../Button';
import { ShareIcon } from '../icons/ShareIcon';
import { Column } from '../Layout';
import { QueryView } from '../QueryView';
import { SectionLabel } from '../SectionLabel';
import { Text } from '../Text';
import { PersonRow } from './PersonRow';
import { useShareProfile } from './useShareProfile';

/** A non-scrolling section of athletes to follow, then a way to invite others. */
export function SuggestedAthletes(): ReactElement {
  const { t } = useTranslation();
  const shareOwnProfile = useShareProfile(useUser());
  const suggestions = useApiList(peopleRoutes.listSuggestions, {});
  return (
    <Column $gap={space.x4}>
      <SectionLabel title={t('people.suggestions.title')} />
      <QueryView query={suggestions} skeletonHeights={[48, 48, 48]}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(person => (
              <PersonRow
                key={person.id}
                person={person}
                subtitle={t(`people.suggestions.reasons.${person.reason}`, {
                  level: person.xpLevel,
                })}
              />
            ))
          ) : (
            <Text color="quiet">{t('people.suggestions.emptyMessage')}</Text>
          )
        }
      </QueryView>
      <Button
        label={t('people.search.shareOwnProfile')}
        icon={ShareIcon}
        variant="secondary"
        onPress={shareOwnProfile}
      />
    </Column>
  );
}
