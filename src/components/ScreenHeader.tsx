import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { space } from '../theme';
import { IconButton } from './IconButton';
import { ChevronLeftIcon } from './icons/ChevronLeftIcon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  eyebrow?: string;
  /** Round buttons on the right. */
  actions?: ReactNode;
  /** Replaces the default, which pops the stack on every screen but its first. */
  onBack?(): void;
}

function usePopAction(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFirstScreen = navigation?.getState().routes[0]?.key === route?.key;
  return isFirstScreen ? undefined : () => navigation?.goBack();
}

/** The head of a screen: large on a tab's first screen, compact with a back button elsewhere. */
export function ScreenHeader({ title, eyebrow, actions, onBack }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const popScreen = usePopAction();
  const goBack = onBack ?? popScreen;
  return (
    <Container $gap={space.x3}>
      {goBack && <IconButton icon={ChevronLeftIcon} label={t('common.back')} onPress={goBack} />}
      <Column $fill>
        {eyebrow ? (
          <Text variant="eyebrow" color="action" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {eyebrow}
          </Text>
        ) : null}
        <Text
          role="heading"
          variant={goBack ? 'heading' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
      </Column>
      <Row $gap={space.x2}>{actions}</Row>
    </Container>
  );
}

const Container = styled(Row)`
  padding: ${space.x3}px ${space.x4}px;
`;
