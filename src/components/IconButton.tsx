import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { MIN_TARGET_SIZE, radius, space, type ColorName } from '../theme';
import type { Icon } from './icons/IconFrame';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type Variant = 'primary' | 'secondary' | 'plain';

interface Props extends TouchableProps {
  icon: Icon;
  label: string;
  variant?: Variant;
  color?: ColorName;
  isFilled?: boolean;
  size?: number;
  /** Shown on the corner when above 0. `label` must include it for screen readers. */
  count?: number;
}

/** A round button with an icon. */
export function IconButton({
  icon: ButtonIcon,
  label,
  variant = 'secondary',
  color = variant === 'primary' ? 'onAction' : 'text',
  isFilled,
  size = MIN_TARGET_SIZE,
  count = 0,
  ...props
}: Props): ReactElement {
  return (
    <Disc aria-label={label} $variant={variant} $size={size} {...props}>
      <ButtonIcon size={Math.round(size * 0.47)} color={color} isFilled={isFilled} />
      {count > 0 && (
        <Counter>
          <Text variant="micro" color="onAction" tabular maxFontSizeMultiplier={1.2}>
            {count > 99 ? '99+' : count}
          </Text>
        </Counter>
      )}
    </Disc>
  );
}

const Disc = styled(Touchable)<{ $variant: Variant; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.full}px;
  border: 1px solid
    ${({ theme, $variant }) => ($variant === 'secondary' ? theme.colors.hairline : 'transparent')};
  background-color: ${({ theme: { colors }, $variant }) =>
    ({ primary: colors.action, secondary: colors.card, plain: 'transparent' })[$variant]};
`;

const Counter = styled.View`
  position: absolute;
  top: -3px;
  right: -3px;
  min-width: 19px;
  min-height: 19px;
  align-items: center;
  justify-content: center;
  padding: 0 ${space.x1}px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => theme.colors.notice};
`;
