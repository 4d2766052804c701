import type { RowIssue } from '@traction/core/csv/issues';
import { truncateText } from '@traction/core/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../../theme';
import { WarningIcon } from '../../icons/WarningIcon';
import { Column } from '../../Layout';
import { List } from '../../List';
import { ListGroup, ListRow } from '../../ListRow';
import { Sheet } from '../../Sheet';

const MAX_VALUE_LENGTH = 60;

interface Props {
  title: string;
  issues: RowIssue[];
}

/** A row that opens the list of `issues`, each with its line and cause. */
export function RowIssueList({ title, issues }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (issues.length === 0) return null;

  function renderIssue({ line, value, reason }: RowIssue): ReactElement {
    const heading = [t('workoutImport.line', { line }), truncateText(value, MAX_VALUE_LENGTH)];
    return (
      <ListGroup>
        <ListRow
          title={heading.filter(Boolean).join(' · ')}
          subtitle={t(`workoutImport.rowIssues.${reason}`)}
        />
      </ListGroup>
    );
  }

  return (
    <Column>
      <ListGroup>
        <ListRow icon={WarningIcon} color="notice" title={title} onPress={() => setIsOpen(true)} />
      </ListGroup>
      {isOpen && (
        <Sheet title={title} isFullHeight onClose={() => setIsOpen(false)}>
          <List data={issues} gap={space.x2} renderItem={({ item }) => renderIssue(item)} />
        </Sheet>
      )}
    </Column>
  );
}
