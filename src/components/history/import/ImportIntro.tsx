import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHistory } from '../../../context/HistoryContext';
import { useFormatters } from '../../../i18n/format';
import { space } from '../../../theme';
import { Card } from '../../Card';
import { IconButton } from '../../IconButton';
import { CheckIcon } from '../../icons/CheckIcon';
import { DeleteIcon } from '../../icons/DeleteIcon';
import { LockIcon } from '../../icons/LockIcon';
import { TrendIcon } from '../../icons/TrendIcon';
import { IconTile } from '../../IconTile';
import { Column, Row } from '../../Layout';
import { ListGroup, ListRow } from '../../ListRow';
import { SectionLabel } from '../../SectionLabel';
import { Text } from '../../Text';
import { UndoImportSheet } from './UndoImportSheet';

const BENEFITS = [
  { key: 'review', icon: CheckIcon },
  { key: 'progress', icon: TrendIcon },
  { key: 'privacy', icon: LockIcon },
] as const;

/** What an import does, and the earlier imports that can be undone. */
export function ImportIntro(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [undoneImportId, setUndoneImportId] = useState<string | null>(null);
  const imports = Object.entries(useHistory().digest.imports).sort(
    ([, a], [, b]) => Date.parse(b.importedAt) - Date.parse(a.importedAt),
  );

  return (
    <>
      <Card glowColor="action" gap={space.x4}>
        <Column $gap={space.x1}>
          <Text variant="headline">{t('workoutImport.introTitle')}</Text>
          <Text color="quiet">{t('workoutImport.introMessage')}</Text>
        </Column>
        {BENEFITS.map(({ key, icon }) => (
          <Row key={key} $gap={space.x3}>
            <IconTile icon={icon} size={32} />
            <Text variant="caption" fill>
              {t(`workoutImport.benefits.${key}`)}
            </Text>
          </Row>
        ))}
      </Card>
      {imports.length > 0 && (
        <>
          <SectionLabel title={t('workoutImport.earlierImports')} count={imports.length} />
          <ListGroup>
            {imports.map(([importId, { sessionCount, importedAt }]) => (
              <ListRow
                key={importId}
                title={t('history.workoutCount', { count: sessionCount })}
                subtitle={`${formatDate(importedAt)} · ${formatDate(importedAt, 'time')}`}
                trailing={
                  <IconButton
                    icon={DeleteIcon}
                    color="destructive"
                    label={t('workoutImport.undo')}
                    onPress={() => setUndoneImportId(importId)}
                  />
                }
              />
            ))}
          </ListGroup>
        </>
      )}
      {undoneImportId !== null && (
        <UndoImportSheet importId={undoneImportId} onClose={() => setUndoneImportId(null)} />
      )}
    </>
  );
}
