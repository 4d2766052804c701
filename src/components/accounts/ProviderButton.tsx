import type { IdentityProvider } from '@traction/core/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { radius, space } from '../../theme';
import { PROVIDER_BUTTON_COLORS } from '../../theme/providerBrands';
import { AppleLogo } from '../icons/AppleLogo';
import { GoogleLogo } from '../icons/GoogleLogo';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

interface Props extends TouchableProps {
  provider: IdentityProvider;
  isLoading: boolean;
}

/** A sign-in button in its provider's own colors. */
export function ProviderButton({ provider, isLoading, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const { background, foreground, border } = PROVIDER_BUTTON_COLORS[provider][useTheme().scheme];
  const logo = provider === 'apple' ? <AppleLogo fill={foreground} /> : <GoogleLogo />;
  return (
    <Container style={{ backgroundColor: background, borderColor: border }} {...props}>
      {isLoading ? <ActivityIndicator aria-hidden color={foreground} /> : logo}
      <Text variant="bodyStrong" align="center" style={{ color: foreground }}>
        {t(`accounts.signIn.${provider}`)}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 52px;
  padding: ${space.x2}px ${space.x4}px;
  border-width: 1px;
  border-radius: ${radius.button}px;
`;
