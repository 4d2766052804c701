import {
  accountRoutes,
  EMAIL_CODE_LENGTH,
  emailCodeSchema,
  emailRequestSchema,
  type EmailCode,
} from '@traction/core/api/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../context/AuthContext';
import { describeError } from '../../i18n/describeError';
import { useValidatedForm } from '../../i18n/useValidatedForm';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { FormTextField } from '../TextField';

interface AddressStepProps {
  defaultEmail: string;
  onSent(email: string): void;
}

function AddressStep({ defaultEmail, onSent }: AddressStepProps): ReactElement {
  const { t, i18n } = useTranslation();
  const { api } = useAuth();
  const form = useValidatedForm(emailRequestSchema, { email: defaultEmail });
  const sendCode = form.handleSubmit(async body => {
    try {
      await api.call(accountRoutes.sendEmailCode, { body });
      onSent(body.email);
    } catch (error) {
      form.setError('email', { message: describeError(error, i18n) });
    }
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="email"
        label={t('accounts.email.address')}
        hint={t('accounts.email.addressHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => sendCode()}
      />
      <Button
        label={t('accounts.email.sendCode')}
        isLoading={form.formState.isSubmitting}
        onPress={() => sendCode()}
      />
    </>
  );
}

interface CodeStepProps {
  email: string;
  onSubmit(emailCode: EmailCode): Promise<void>;
  onRestart(): void;
}

function CodeStep({ email, onSubmit, onRestart }: CodeStepProps): ReactElement {
  const { t, i18n } = useTranslation();
  const form = useValidatedForm(emailCodeSchema, { email, code: '' });
  const submitCode = form.handleSubmit(emailCode =>
    onSubmit(emailCode).catch((error: unknown) =>
      form.setError('code', { message: describeError(error, i18n) }),
    ),
  );

  return (
    <>
      <Text color="quiet">{t('accounts.email.codeSent', { email })}</Text>
      <FormTextField
        control={form.control}
        name="code"
        label={t('accounts.email.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={EMAIL_CODE_LENGTH}
        autoFocus
        onSubmitEditing={() => submitCode()}
      />
      <Button
        label={t('common.continue')}
        isLoading={form.formState.isSubmitting}
        onPress={() => submitCode()}
      />
      <Button label={t('accounts.email.newCode')} variant="plain" onPress={onRestart} />
    </>
  );
}

interface Props {
  title: string;
  /** A rejection is shown beside the code field. */
  onSubmit(emailCode: EmailCode): Promise<void>;
  onClose(): void;
}

/** Asks for an address, sends it a code, then asks for the code. */
export function EmailCodeSheet({ title, onSubmit, onClose }: Props): ReactElement {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
  return (
    <Sheet title={title} onClose={onClose}>
      {isCodeSent ? (
        <CodeStep
          email={email}
          onSubmit={onSubmit}
          onRestart={() => setProgress({ email, isCodeSent: false })}
        />
      ) : (
        <AddressStep
          defaultEmail={email}
          onSent={sentTo => setProgress({ email: sentTo, isCodeSent: true })}
        />
      )}
    </Sheet>
  );
}
