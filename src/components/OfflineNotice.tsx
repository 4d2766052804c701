import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useIsOnline } from '../api/queryClient';
import { radius, space } from '../theme';
import { OfflineIcon } from './icons/OfflineIcon';
import { Row } from './Layout';
import { Text } from './Text';

/** A slim line shown while the phone has no connection. */
export function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Container role="status" $gap={space.x2} $justify="center">
      <OfflineIcon size={15} color="data" />
      <Text variant="micro" color="data" maxFontSizeMultiplier={1.3}>
        {t('common.offline.banner')}
      </Text>
    </Container>
  );
}

const Container = styled(Row)`
  margin: 0 ${space.x4}px ${space.x2}px;
  padding: 6px ${space.x3}px;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;
