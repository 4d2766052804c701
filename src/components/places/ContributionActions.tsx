import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountGuard } from '../../navigation/useAccountGuard';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { Button } from '../Button';
import { CameraIcon } from '../icons/CameraIcon';
import { EditIcon } from '../icons/EditIcon';
import { FlagIcon } from '../icons/FlagIcon';
import { Row } from '../Layout';
import { AddPhotosSheet } from './AddPhotosSheet';
import { PlaceReportSheet } from './PlaceReportSheet';

/** Add photo, Report and Suggest an edit. */
export function ContributionActions({ placeId }: { placeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const requireAccount = useAccountGuard();
  const [openSheet, setOpenSheet] = useState<'photos' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const actions = [
    { icon: CameraIcon, label: t('places.photos.action'), onPress: () => setOpenSheet('photos') },
    { icon: FlagIcon, label: t('places.report.action'), onPress: () => setOpenSheet('report') },
    {
      icon: EditIcon,
      label: t('places.correction.action'),
      onPress: () => navigation.navigate('SuggestCorrection', { placeId }),
    },
  ];

  return (
    <>
      <Row $wrap $gap={space.x2}>
        {actions.map(({ icon, label, onPress }) => (
          <Button
            key={label}
            fill
            isCompact
            variant="secondary"
            icon={icon}
            label={label}
            onPress={requireAccount(onPress)}
          />
        ))}
      </Row>
      {openSheet === 'photos' && <AddPhotosSheet placeId={placeId} onClose={closeSheet} />}
      {openSheet === 'report' && <PlaceReportSheet placeId={placeId} onClose={closeSheet} />}
    </>
  );
}
