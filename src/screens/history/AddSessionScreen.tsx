import { createEmptySession, getDefaultStart } from '@traction/core/history/sessionDraft';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionEditor } from '../../components/history/editor/SessionEditor';
import type { ScreenProps } from '../../navigation/types';
import { createId } from '../../utils/createId';

/** Adds a workout that was not logged live. */
export function AddSessionScreen({ route }: ScreenProps<'AddSession'>): ReactElement {
  const { t } = useTranslation();
  const [session] = useState(() =>
    createEmptySession(createId(), getDefaultStart(route.params.day, Date.now())),
  );
  return <SessionEditor title={t('history.addPast')} session={session} />;
}
