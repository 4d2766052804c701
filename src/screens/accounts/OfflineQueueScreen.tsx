import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { EmptyState } from '../../components/EmptyState';
import { CheckIcon } from '../../components/icons/CheckIcon';
import { Row } from '../../components/Layout';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccount, useQueueEntries } from '../../context/AccountContext';
import { useToast } from '../../context/ToastContext';
import { useFormatters } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';
import type { QueueEntry } from '../../storage/offlineQueue';
import { space } from '../../theme';

/** Lists the writes that wait for a connection, and those that the server refused. */
export function OfflineQueueScreen({ navigation }: ScreenProps<'OfflineQueue'>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { queue } = useAccount();
  const { showError } = useToast();
  const entries = useQueueEntries();
  const [keyToDiscard, setKeyToDiscard] = useState<string | null>(null);

  function renderEntry({ key, kind, queuedAt, refusal }: QueueEntry): ReactElement {
    return (
      <Card barColor={refusal ? 'destructive' : 'data'} gap={space.x2}>
        <Row $gap={space.x2} $justify="space-between" $wrap>
          <Text variant="bodyStrong">{t(`settings.queue.kinds.${kind}`)}</Text>
          <Text variant="caption" color="quiet">
            {formatRelativeTime(queuedAt)}
          </Text>
        </Row>
        <Text variant="caption" color={refusal ? 'destructive' : 'quiet'}>
          {refusal?.message ?? t('settings.queue.waiting')}
        </Text>
        {refusal && (
          <Row $gap={space.x2} $wrap>
            <Button
              label={t('common.retry')}
              variant="secondary"
              isCompact
              onPress={() => queue.retry(key).catch(showError)}
            />
            {kind === 'session' ? (
              <Button
                label={t('settings.queue.openHistory')}
                variant="secondary"
                isCompact
                onPress={() => navigation.navigate('History')}
              />
            ) : (
              <Button
                label={t('common.delete')}
                variant="destructive"
                isCompact
                onPress={() => setKeyToDiscard(key)}
              />
            )}
          </Row>
        )}
      </Card>
    );
  }

  return (
    <Screen title={t('settings.queue.title')}>
      <List
        data={entries}
        keyExtractor={entry => entry.key}
        renderItem={({ item }) => renderEntry(item)}
        onRefresh={queue.flush}
        ListEmptyComponent={
          <EmptyState
            icon={CheckIcon}
            title={t('settings.queue.empty')}
            message={t('settings.queue.emptyMessage')}
          />
        }
      />
      {keyToDiscard !== null && (
        <ConfirmationSheet
          title={t('settings.queue.discardTitle')}
          message={t('settings.queue.discardMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => queue.discard(keyToDiscard).then(() => setKeyToDiscard(null), showError)}
          onCancel={() => setKeyToDiscard(null)}
        />
      )}
    </Screen>
  );
}
