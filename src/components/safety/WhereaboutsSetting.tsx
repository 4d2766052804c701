import { useMutation } from '@tanstack/react-query';
import { WHEREABOUTS_AUDIENCES, type WhereaboutsAudience } from '@traction/core/profile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../api/me';
import { useUser } from '../../context/AuthContext';
import { useToast } from '../../context/ToastContext';
import { space } from '../../theme';
import { ChoiceCard } from '../ChoiceCard';
import { GlobeIcon } from '../icons/GlobeIcon';
import { LockIcon } from '../icons/LockIcon';
import { PeopleIcon } from '../icons/PeopleIcon';
import { PinIcon } from '../icons/PinIcon';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

const AUDIENCE_ICONS = { private: LockIcon, mutual: PeopleIcon, followers: GlobeIcon };

/** The Settings row that chooses who sees the athlete's check-ins and workout parks. */
export function WhereaboutsSetting(): ReactElement {
  const { t } = useTranslation();
  const { whereabouts } = useUser();
  const { showError } = useToast();
  const updateProfile = useUpdateProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Not queued offline: the athlete must know that a privacy choice is in force.
  const update = useMutation({
    mutationFn: (audience: WhereaboutsAudience) => updateProfile({ whereabouts: audience }),
    onSuccess: () => setIsSheetOpen(false),
    onError: error => showError(error),
    scope: { id: 'whereabouts' },
  });
  const selectedAudience = update.isPending ? update.variables : whereabouts;

  return (
    <>
      <ListRow
        icon={PinIcon}
        title={t('safety.whereabouts.title')}
        subtitle={t(`safety.whereabouts.${whereabouts}.title`)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('safety.whereabouts.title')} onClose={() => setIsSheetOpen(false)}>
          <Text color="quiet">{t('safety.whereabouts.message')}</Text>
          <Column role="radiogroup" aria-label={t('safety.whereabouts.title')} $gap={space.x2}>
            {WHEREABOUTS_AUDIENCES.map(audience => (
              <ChoiceCard
                key={audience}
                icon={AUDIENCE_ICONS[audience]}
                title={t(`safety.whereabouts.${audience}.title`)}
                subtitle={t(`safety.whereabouts.${audience}.subtitle`)}
                isSelected={audience === selectedAudience}
                onPress={() => update.mutate(audience)}
              />
            ))}
          </Column>
          <Text variant="caption" color="quiet">
            {t('safety.whereabouts.exceptions')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
