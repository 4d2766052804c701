import type { ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import type { Space } from '../theme';

interface StackProps {
  $gap?: Space;
  $align?: ViewStyle['alignItems'];
  $justify?: ViewStyle['justifyContent'];
  $fill?: boolean;
}

export const Column = styled.View<StackProps>`
  gap: ${({ $gap = 0 }) => $gap}px;
  align-items: ${({ $align = 'stretch' }) => $align};
  justify-content: ${({ $justify = 'flex-start' }) => $justify};
  ${({ $fill }) => $fill && 'flex: 1;'}
`;

export const Row = styled(Column)<{ $wrap?: boolean }>`
  flex-direction: row;
  align-items: ${({ $align = 'center' }) => $align};
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
`;

export const Page = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.page};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.hairline};
`;
