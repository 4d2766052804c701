import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionEditor } from '../../components/history/editor/SessionEditor';
import { SessionPlaceholder } from '../../components/history/SessionPlaceholder';
import { useSessionEntry } from '../../context/useHistoryEntries';
import type { ScreenProps } from '../../navigation/types';

/** Corrects a finished workout. */
export function EditSessionScreen({ route }: ScreenProps<'EditSession'>): ReactElement {
  const { t } = useTranslation();
  const entry = useSessionEntry(route.params.sessionId);
  if (!entry) return <SessionPlaceholder isLoading={entry === undefined} />;
  return <SessionEditor title={t('history.editor.title')} session={entry.session} />;
}
