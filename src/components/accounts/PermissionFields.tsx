import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import type { PermissionStatus } from '../../services/permission';
import { space } from '../../theme';
import { useAsyncAction } from '../../utils/useAsyncAction';
import { Button } from '../Button';
import { Card } from '../Card';
import { BellIcon } from '../icons/BellIcon';
import type { Icon } from '../icons/IconFrame';
import { LocateIcon } from '../icons/LocateIcon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface PermissionCardProps {
  name: 'location' | 'notifications';
  icon: Icon;
  requestPermission(): Promise<PermissionStatus>;
}

function PermissionCard({ name, icon, requestPermission }: PermissionCardProps): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');
  const request = useAsyncAction(async () => setStatus(await requestPermission()));
  return (
    <Card>
      <Row $gap={space.x3} $align="flex-start">
        <IconTile icon={icon} />
        <Column $fill $gap={2}>
          <Text variant="bodyStrong">{t(`accounts.permissions.${name}.title`)}</Text>
          <Text variant="caption" color="quiet">
            {t(`accounts.permissions.${name}.reason`)}
          </Text>
        </Column>
      </Row>
      {status === 'undetermined' ? (
        <Button
          label={t(`accounts.permissions.${name}.action`)}
          variant="secondary"
          isLoading={request.isRunning}
          onPress={() => request.run()}
        />
      ) : (
        <Text
          role="status"
          variant="captionStrong"
          color={status === 'granted' ? 'action' : 'quiet'}
        >
          {t(`accounts.permissions.${status}`)}
        </Text>
      )}
    </Card>
  );
}

/** Explains and requests the two optional permissions. */
export function PermissionFields(): ReactElement {
  const { location, push } = useServices();
  return (
    <>
      <PermissionCard
        name="location"
        icon={LocateIcon}
        requestPermission={location.requestPermission}
      />
      <PermissionCard
        name="notifications"
        icon={BellIcon}
        requestPermission={push.requestPermission}
      />
    </>
  );
}
