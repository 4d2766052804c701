import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { css } from 'styled-components/native';
import { useIsOnline } from '../../api/queryClient';
import { radius, space } from '../../theme';
import { OfflineIcon } from '../icons/OfflineIcon';
import { WarningIcon } from '../icons/WarningIcon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  hasFailed: boolean;
  onRetry(): void;
}

/** Says why the pins may be out of date. */
export function MapStatus({ hasFailed, onRetry }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOnline()) {
    return (
      <OfflineBar role="status">
        <OfflineIcon size={18} color="data" />
        <Text variant="caption" maxFontSizeMultiplier={1.3} fill>
          {t('common.offline.banner')}
        </Text>
      </OfflineBar>
    );
  }
  if (!hasFailed) return null;
  return (
    <RetryBar onPress={() => onRetry()}>
      <WarningIcon size={18} color="notice" />
      <Text variant="caption" maxFontSizeMultiplier={1.3} fill>
        {t('map.refreshFailed')}
      </Text>
      <Text variant="captionStrong" color="action" maxFontSizeMultiplier={1.3}>
        {t('common.retry')}
      </Text>
    </RetryBar>
  );
}

const barStyle = css`
  flex-direction: row;
  align-items: center;
  gap: ${space.x2}px;
  margin: 0 ${space.x4}px ${space.x2}px;
  padding: ${space.x2}px ${space.x3}px;
  border-radius: ${radius.button}px;
  border: 1px solid ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.card};
`;

const OfflineBar = styled.View`
  ${barStyle}
`;

const RetryBar = styled(Touchable)`
  ${barStyle}
`;
