import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../i18n/format';
import { Button } from '../Button';
import { Row } from '../Layout';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** The links to the terms and the privacy policy, which both stores require on a paywall. */
export function PaywallLegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { network, system } = useServices();
  const { showError } = useToast();
  return (
    <Row $wrap $justify="center">
      {LEGAL_PAGES.map(page => (
        <Button
          key={page}
          role="link"
          label={t(`pro.${page}`)}
          variant="plain"
          isCompact
          onPress={() =>
            system.openUrl(`${network.apiUrl}/legal/${page}?locale=${locale}`).catch(showError)
          }
        />
      ))}
    </Row>
  );
}
