import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { applyAlpha, radius, space, type ColorName } from '../theme';
import { Button } from './Button';
import type { Icon } from './icons/IconFrame';
import { InfoIcon } from './icons/InfoIcon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  title?: string;
  message: string;
  icon?: Icon;
  color?: ColorName;
  action?: { label: string; onPress(): void };
}

/** An inline notice with an optional next step. */
export function Banner({
  title,
  message,
  icon: BannerIcon = InfoIcon,
  color = 'notice',
  action,
}: Props): ReactElement {
  return (
    <Container $color={color} $gap={space.x3} $align="flex-start">
      <BannerIcon size={20} color={color} />
      <Column $fill $gap={space.x2} $align="flex-start">
        <Content $gap={2}>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text variant="caption">{message}</Text>
        </Content>
        {action && (
          <Button label={action.label} onPress={action.onPress} variant="secondary" isCompact />
        )}
      </Column>
    </Container>
  );
}

const Container = styled(Row)<{ $color: ColorName }>`
  padding: ${space.x3}px 14px;
  border-radius: ${radius.button}px;
  border: 1px solid ${({ theme, $color }) => applyAlpha(theme.colors[$color], 0.3)};
  background-color: ${({ theme, $color }) => applyAlpha(theme.colors[$color], 0.1)};
`;

const Content = styled(Column)`
  align-self: stretch;
`;
