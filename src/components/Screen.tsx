import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { space, type Space } from '../theme';
import { FormScrollView } from './FormScrollView';
import { Glow } from './Glow';
import { Column, Page } from './Layout';
import { OfflineNotice } from './OfflineNotice';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomInset, useScrollProps } from './useScrollProps';

interface Props extends ScreenHeaderProps {
  /** Controls fixed under the header, such as a search field or segments. */
  toolbar?: ReactNode;
  /** The main action, fixed under the thumb and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a screen. Its child is a `List`, or any body that fills the space. */
export function Screen({ toolbar, footer, children, ...headerProps }: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <Page style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <Glow />
      <KeyboardAwareColumn behavior="padding" keyboardVerticalOffset={-bottomInset}>
        <ScreenHeader {...headerProps} />
        <OfflineNotice />
        {toolbar ? <Toolbar $gap={space.x2}>{toolbar}</Toolbar> : null}
        <Column $fill>{children}</Column>
        {footer ? (
          <Footer style={{ paddingBottom: space.x3 + bottomInset }}>{footer}</Footer>
        ) : null}
      </KeyboardAwareColumn>
    </Page>
  );
}

interface ScrollScreenProps extends Props {
  gap?: Space;
  onRefresh?(): Promise<unknown>;
}

/** A `Screen` whose children are stacked in a padded scroll view. */
export function ScrollScreen({
  gap,
  onRefresh,
  children,
  ...screenProps
}: ScrollScreenProps): ReactElement {
  const scrollProps = useScrollProps({ gap, onRefresh });
  return (
    <Screen {...screenProps}>
      <FormScrollView {...scrollProps}>{children}</FormScrollView>
    </Screen>
  );
}

// Android draws edge to edge and no longer resizes the window, so both platforms need padding.
const KeyboardAwareColumn = styled.KeyboardAvoidingView`
  flex: 1;
`;

const Toolbar = styled(Column)`
  padding: 0 ${space.x4}px ${space.x2}px;
`;

const Footer = styled.View`
  gap: ${space.x2}px;
  padding: ${space.x3}px ${space.x4}px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.hairline};
`;
