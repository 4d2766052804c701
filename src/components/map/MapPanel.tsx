import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { applyAlpha, radius, space } from '../../theme';
import { ChevronDownIcon } from '../icons/ChevronDownIcon';
import { ChevronUpIcon } from '../icons/ChevronUpIcon';
import { InfoIcon } from '../icons/InfoIcon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DataCreditsSheet } from './DataCreditsSheet';
import { usePanelMotion } from './usePanelMotion';

interface Props {
  title: string;
  children: ReactNode;
}

/** The low sheet under the map. A tap or a drag on its head expands it. */
export function MapPanel({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { height, isExpanded, setIsExpanded, dragGesture } = usePanelMotion();
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);
  const Chevron = isExpanded ? ChevronDownIcon : ChevronUpIcon;

  return (
    <Panel style={{ height }}>
      <GestureDetector gesture={dragGesture}>
        <Header collapsable={false}>
          <Handle />
          <Row $gap={space.x2}>
            <Toggle aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
              <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {title}
              </Text>
              <Chevron size={18} color="quiet" />
            </Toggle>
            <HeaderButton
              accessibilityHint={t('map.credits.title')}
              onPress={() => setAreCreditsOpen(true)}
            >
              <Text variant="micro" color="quiet" maxFontSizeMultiplier={1.2}>
                {t('map.credits.short')}
              </Text>
              <InfoIcon size={14} color="quiet" />
            </HeaderButton>
          </Row>
        </Header>
      </GestureDetector>
      {children}
      {areCreditsOpen && <DataCreditsSheet onClose={() => setAreCreditsOpen(false)} />}
    </Panel>
  );
}

const Panel = styled(Animated.View)`
  flex-shrink: 1;
  border-top-left-radius: ${radius.sheet}px;
  border-top-right-radius: ${radius.sheet}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.page};
`;

const Header = styled.View`
  padding: ${space.x2}px ${space.x4}px 0;
`;

const Handle = styled.View`
  align-self: center;
  width: 36px;
  height: 4px;
  margin-bottom: -${space.x1}px;
  border-radius: ${radius.full}px;
  background-color: ${({ theme }) => applyAlpha(theme.colors.quiet, 0.5)};
`;

const HeaderButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${space.x1}px;
`;

const Toggle = styled(HeaderButton)`
  flex: 1;
`;
