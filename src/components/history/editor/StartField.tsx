import type { SessionDraft, SessionDraftInput } from '@traction/core/history/sessionDraft';
import { endOfToday } from 'date-fns/endOfToday';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useServices } from '../../../context/ServicesContext';
import { space } from '../../../theme';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';

interface Props {
  control: Control<SessionDraftInput, unknown, SessionDraft>;
}

/** The date and time at which a workout started. */
export function StartField({ control }: Props): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name: 'start' });
  const [maximumDate] = useState(() => endOfToday());
  return (
    <Column $gap={space.x2}>
      <Row $gap={space.x3} $align="flex-end" $wrap>
        {(['date', 'time'] as const).map(mode => (
          <Field key={mode} $gap={space.x2}>
            <Text variant="captionStrong" color="quiet">
              {t(`history.editor.${mode}`)}
            </Text>
            <DateTimePicker
              mode={mode}
              label={t(`history.editor.${mode}`)}
              value={field.value}
              maximumDate={maximumDate}
              onChange={field.onChange}
            />
          </Field>
        ))}
      </Row>
      {fieldState.invalid && (
        <Text role="alert" variant="caption" color="destructive">
          {t('history.editor.invalidDate')}
        </Text>
      )}
    </Column>
  );
}

const Field = styled(Column)`
  flex-grow: 1;
`;
