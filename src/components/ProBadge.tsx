import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Text } from './Text';

/** Marks a Pro athlete or a Pro feature. */
export function ProBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <Body>
      <Text variant="micro" color="onAction" maxFontSizeMultiplier={1.3}>
        {t('common.pro').toUpperCase()}
      </Text>
    </Body>
  );
}

const Body = styled.View`
  padding: 1px 5px;
  border-radius: 5px;
  background-color: ${({ theme }) => theme.colors.action};
`;
