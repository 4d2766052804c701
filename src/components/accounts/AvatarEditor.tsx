import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfile } from '../../api/me';
import { useUploadMedia } from '../../api/media';
import { useUser } from '../../context/AuthContext';
import type { PickedMedia } from '../../services/mediaPicker';
import { space } from '../../theme';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { CameraIcon } from '../icons/CameraIcon';
import { Column, Row } from '../Layout';
import { useMediaPicker } from '../media/useMediaPicker';

/** Changes or removes the profile photo. Each change is saved at once. */
export function AvatarEditor(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const picker = useMediaPicker();
  const uploadMedia = useUploadMedia();
  const updateProfile = useUpdateProfile();
  const avatarChange = useAsyncAction(async (photo: PickedMedia | null) =>
    updateProfile({ avatarMediaId: photo && (await uploadMedia(photo)) }),
  );

  async function choosePhoto(): Promise<void> {
    const [photo] = await picker.pickPhotos(1);
    if (photo) avatarChange.run(photo);
  }

  return (
    <Column $align="center" $gap={space.x3}>
      <Avatar athlete={user} size={96} />
      <Row $justify="center" $gap={space.x2} $wrap>
        <Button
          label={t('accounts.profile.changePhoto')}
          icon={CameraIcon}
          variant="secondary"
          isCompact
          isLoading={avatarChange.isRunning}
          onPress={choosePhoto}
        />
        {user.avatarUrl !== null && (
          <Button
            label={t('common.remove')}
            variant="destructive"
            isCompact
            onPress={() => avatarChange.run(null)}
          />
        )}
      </Row>
      {picker.sheet}
    </Column>
  );
}
