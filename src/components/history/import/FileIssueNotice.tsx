import { DATE_ORDERS, type DateOrder } from '@traction/core/csv/dates';
import type { CsvIssue, FileIssueReason } from '@traction/core/csv/issues';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../Banner';
import { CalendarIcon } from '../../icons/CalendarIcon';
import { WarningIcon } from '../../icons/WarningIcon';
import { ListGroup, ListRow } from '../../ListRow';

interface Props {
  issue: CsvIssue<FileIssueReason>;
  onChooseDateOrder(dateOrder: DateOrder): void;
}

/** Why a file cannot be read. For an ambiguous date, it asks for the order. */
export function FileIssueNotice({
  issue: { reason, line, value },
  onChooseDateOrder,
}: Props): ReactElement {
  const { t } = useTranslation();
  const message = t(`workoutImport.fileIssues.${reason}`, { line, value });
  if (reason !== 'ambiguousDate') {
    return (
      <Banner
        icon={WarningIcon}
        color="destructive"
        title={t('workoutImport.fileIssueTitle')}
        message={message}
      />
    );
  }
  return (
    <>
      <Banner icon={CalendarIcon} title={t('workoutImport.dateOrder.title')} message={message} />
      <ListGroup>
        {DATE_ORDERS.map(order => (
          <ListRow
            key={order}
            title={t(`workoutImport.dateOrder.${order}`)}
            subtitle={t(`workoutImport.dateOrder.${order}Example`)}
            onPress={() => onChooseDateOrder(order)}
          />
        ))}
      </ListGroup>
    </>
  );
}
