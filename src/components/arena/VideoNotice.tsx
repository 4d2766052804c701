import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { ClockIcon } from '../icons/ClockIcon';
import { VideoIcon } from '../icons/VideoIcon';
import { IconTile } from '../IconTile';
import { Column } from '../Layout';
import { Text } from '../Text';

interface Props {
  message: string;
  isBusy?: boolean;
  onRetry?(): void;
}

/** Replaces the player when a video cannot play. */
export function VideoNotice({ message, isBusy = false, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card padding={space.x8}>
      <Column role="status" $align="center" $gap={space.x3}>
        <IconTile
          icon={isBusy ? ClockIcon : VideoIcon}
          color={isBusy ? 'data' : 'quiet'}
          size={56}
        />
        <Text color="quiet" align="center">
          {message}
        </Text>
        {onRetry && (
          <Button label={t('common.retry')} variant="secondary" isCompact onPress={onRetry} />
        )}
      </Column>
    </Card>
  );
}
