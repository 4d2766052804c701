import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Switch } from 'react-native';
import styled, { css, useTheme } from 'styled-components/native';
import { space, type ColorName } from '../theme';
import { Card } from './Card';
import { ChevronRightIcon } from './icons/ChevronRightIcon';
import type { Icon } from './icons/IconFrame';
import { IconTile } from './IconTile';
import { Column, Divider } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: Icon;
  color?: ColorName;
  /** Replaces the chevron of a pressable row. Null shows nothing. */
  trailing?: ReactNode;
  onPress?(): void;
}

/** One line of a `ListGroup`. */
export function ListRow({
  title,
  subtitle,
  icon,
  color = 'action',
  trailing,
  onPress,
}: Props): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} color={color} size={36} />}
      <Column $fill $gap={2}>
        <Text variant="bodyStrong" color={color === 'destructive' ? color : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="quiet">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? <ChevronRightIcon size={18} color="quiet" /> : trailing}
    </>
  );
  return onPress ? (
    <TouchableRow onPress={onPress}>{content}</TouchableRow>
  ) : (
    <StaticRow>{content}</StaticRow>
  );
}

interface SwitchRowProps extends Pick<Props, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** A list row with the system switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const trackColor = { true: colors.action, false: colors.quiet };
  const control = (
    <Switch
      aria-label={rowProps.title}
      value={value}
      onValueChange={onChange}
      trackColor={trackColor}
      thumbColor={colors.onMedia}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}

/** A card of rows separated by hairlines. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padding={0} gap={0}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const rowStyle = css`
  flex-direction: row;
  align-items: center;
  gap: ${space.x3}px;
  min-height: 56px;
  padding: 10px ${space.x4}px;
`;

const StaticRow = styled.View`
  ${rowStyle}
`;

const TouchableRow = styled(Touchable)`
  ${rowStyle}
`;
