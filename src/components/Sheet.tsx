import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Modal } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { applyAlpha, radius, space } from '../theme';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { CloseIcon } from './icons/CloseIcon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { ToastOutlet } from './ToastOutlet';
import { useIsScreenFocused } from './useIsScreenFocused';
import { useSheetMotion } from './useSheetMotion';

const CONTENT_STYLE = { gap: space.x3, paddingHorizontal: space.x4, paddingBottom: space.x4 };

interface Props {
  title: string;
  onClose(): void;
  /** Fixed under the content and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and does not scroll, for children that hold their own `List`. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. A second sheet must be rendered inside the first,
 * because iOS cannot present two sibling modals.
 */
export function Sheet(props: Props): ReactElement | null {
  // A link can push a screen over an open sheet. iOS would keep the Modal above that screen, and
  // Android would dismiss it without calling `onClose`.
  return useIsScreenFocused() ? <SheetModal {...props} /> : null;
}

function SheetModal({
  title,
  onClose,
  footer,
  isFullHeight = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { translateY, dragGesture } = useSheetMotion(onClose);
  const panelStyle = {
    marginTop: top + space.x6,
    paddingBottom: bottom,
    transform: [{ translateY }],
  };

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  // Without `animationType`, iOS can dismiss one Modal and present the next in the same render.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Backdrop aria-hidden onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <Positioner behavior="padding" keyboardVerticalOffset={-bottom} pointerEvents="box-none">
          <Panel $isFullHeight={isFullHeight} style={panelStyle} onAccessibilityEscape={onClose}>
            <GestureDetector gesture={dragGesture}>
              <Header collapsable={false}>
                <Handle />
                <Row $gap={space.x2}>
                  <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3} fill>
                    {title}
                  </Text>
                  <IconButton
                    icon={CloseIcon}
                    label={t('common.close')}
                    variant="plain"
                    color="quiet"
                    onPress={onClose}
                  />
                </Row>
              </Header>
            </GestureDetector>
            {isFullHeight ? (
              <Column $fill>{children}</Column>
            ) : (
              <FormScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={CONTENT_STYLE}
              >
                {children}
              </FormScrollView>
            )}
            {footer ? <Footer $gap={space.x2}>{footer}</Footer> : null}
          </Panel>
        </Positioner>
        <ToastOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}

const Backdrop = styled.View`
  position: absolute;
  width: 100%;
  height: 100%;
  background-color: ${({ theme }) => theme.colors.scrim};
`;

const Positioner = styled.KeyboardAvoidingView`
  flex: 1;
  justify-content: flex-end;
`;

const Panel = styled(Animated.View)<{ $isFullHeight: boolean }>`
  flex-grow: ${({ $isFullHeight }) => ($isFullHeight ? 1 : 0)};
  flex-shrink: 1;
  border-top-left-radius: ${radius.sheet}px;
  border-top-right-radius: ${radius.sheet}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.page};
`;

const Header = styled.View`
  padding: ${space.x2}px ${space.x1}px ${space.x2}px ${space.x4}px;
`;

const Handle = styled.View`
  align-self: center;
  width: 36px;
  height: 4px;
  margin: 0 ${space.x3}px ${space.x1}px 0;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => applyAlpha(theme.colors.quiet, 0.5)};
`;

const Footer = styled(Column)`
  padding: ${space.x2}px ${space.x4}px ${space.x4}px;
`;
