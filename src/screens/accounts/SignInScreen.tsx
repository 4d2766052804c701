import { accountRoutes, type EmailCode } from '@traction/core/api/accounts';
import { IDENTITY_PROVIDERS } from '@traction/core/api/auth';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useOpenLegalPage, useSignIn } from '../../api/accounts';
import { EmailCodeSheet } from '../../components/accounts/EmailCodeSheet';
import { ParkIllustration } from '../../components/accounts/ParkIllustration';
import { ProviderButton } from '../../components/accounts/ProviderButton';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { Glow } from '../../components/Glow';
import { Column, Page, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAuth } from '../../context/AuthContext';
import { space } from '../../theme';

const LINKED_PAGES = ['terms', 'privacy'] as const;
const CONTENT_STYLE = { flexGrow: 1, gap: space.x4, padding: space.x5, paddingBottom: space.x1 };

/** The first screen of a fresh install. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { api, signIn } = useAuth();
  const signInAction = useSignIn();
  const openLegalPage = useOpenLegalPage();
  const [isEmailOpen, setIsEmailOpen] = useState(false);

  async function signInWithEmailCode(body: EmailCode): Promise<void> {
    await signIn(await api.call(accountRoutes.signInWithEmailCode, { body }));
  }

  return (
    <Page style={{ paddingTop: top, paddingBottom: bottom }}>
      <Glow />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={CONTENT_STYLE}>
        <Row $gap={space.x2}>
          <BrandMark size={36} />
          <Text variant="headline">{t('common.appName')}</Text>
        </Row>
        <IllustrationSlot>
          <View style={StyleSheet.absoluteFill}>
            <ParkIllustration />
          </View>
        </IllustrationSlot>
        <Column $gap={space.x2}>
          <Text role="heading" variant="title">
            {t('accounts.signIn.title')}
          </Text>
          <Text color="quiet">{t('accounts.signIn.subtitle')}</Text>
        </Column>
        <Column $gap={space.x2}>
          {IDENTITY_PROVIDERS.map(provider => (
            <ProviderButton
              key={provider}
              provider={provider}
              isLoading={signInAction.runningArgument === provider}
              disabled={signInAction.isRunning}
              onPress={() => signInAction.run(provider)}
            />
          ))}
          <Row $wrap>
            <Button
              label={t('accounts.signIn.email')}
              variant="plain"
              isCompact
              fill
              onPress={() => setIsEmailOpen(true)}
            />
            <Button
              label={t('accounts.signIn.guest')}
              variant="plain"
              isCompact
              fill
              disabled={signInAction.isRunning}
              onPress={() => signInAction.run('guest')}
            />
          </Row>
        </Column>
        <Column>
          <Text variant="caption" color="quiet" align="center">
            {t('accounts.signIn.consent')}
          </Text>
          <Row $justify="center" $wrap>
            {LINKED_PAGES.map(page => (
              <LegalLink key={page} role="link" onPress={() => openLegalPage(page)}>
                <Text variant="captionStrong">{t(`settings.legal.${page}`)}</Text>
              </LegalLink>
            ))}
          </Row>
        </Column>
      </ScrollView>
      {isEmailOpen && (
        <EmailCodeSheet
          title={t('accounts.email.signInTitle')}
          onSubmit={signInWithEmailCode}
          onClose={() => setIsEmailOpen(false)}
        />
      )}
    </Page>
  );
}

const IllustrationSlot = styled.View`
  flex-grow: 1;
  min-height: 72px;
`;

const LegalLink = styled(Touchable)`
  justify-content: center;
  padding: 0 ${space.x2}px;
`;
