import type { WhereaboutsAudience } from '@traction/core/profile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/AuthContext';
import { space } from '../../theme';
import { Button } from '../Button';
import { ChoiceCard } from '../ChoiceCard';
import { LockIcon } from '../icons/LockIcon';
import { PeopleIcon } from '../icons/PeopleIcon';
import { Column } from '../Layout';
import { Text } from '../Text';

interface Props {
  onConfirm(audience: WhereaboutsAudience): void;
}

/** Before the first check-in: says who will see it, and offers "Only me". */
export function AudienceChoice({ onConfirm }: Props): ReactElement {
  const { t } = useTranslation();
  const { whereabouts } = useUser();
  const [selectedAudience, setSelectedAudience] = useState(whereabouts);
  const audiences = [...new Set([whereabouts, 'private'] as const)];

  return (
    <>
      <Text color="quiet">{t('places.checkIn.audienceMessage')}</Text>
      <Column role="radiogroup" aria-label={t('places.checkIn.audienceTitle')} $gap={space.x2}>
        {audiences.map(audience => (
          <ChoiceCard
            key={audience}
            icon={audience === 'private' ? LockIcon : PeopleIcon}
            title={t(`safety.whereabouts.${audience}.title`)}
            subtitle={t(`safety.whereabouts.${audience}.subtitle`)}
            isSelected={audience === selectedAudience}
            onPress={() => setSelectedAudience(audience)}
          />
        ))}
      </Column>
      <Button label={t('places.checkIn.confirm')} onPress={() => onConfirm(selectedAudience)} />
    </>
  );
}
