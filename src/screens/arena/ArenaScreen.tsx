import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '../../components/Screen';

export function ArenaScreen(): ReactElement {
  const { t } = useTranslation();
  return <ScrollScreen title={t('common.tabs.arena')}>{null}</ScrollScreen>;
}
