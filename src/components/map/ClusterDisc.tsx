import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useFormatters } from '../../i18n/format';
import { applyAlpha, radius } from '../../theme';
import { Text } from '../Text';

const BASE_SIZE = 30;
const SIZE_PER_CHARACTER = 4;

/** The marker of several places, with their count. */
export const ClusterDisc = memo(function ClusterDiscContent({
  count,
}: {
  count: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const label =
    count < 1000
      ? formatNumber(count)
      : t('map.thousands', { value: formatNumber(count / 1000, count < 10_000 ? 1 : 0) });
  return (
    <Halo>
      <Disc $size={BASE_SIZE + label.length * SIZE_PER_CHARACTER}>
        <Text variant="captionStrong" color="onAction" tabular allowFontScaling={false}>
          {label}
        </Text>
      </Disc>
    </Halo>
  );
});

const Halo = styled.View`
  padding: 5px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => applyAlpha(theme.colors.action, 0.25)};
`;

const Disc = styled.View<{ $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.action};
`;
