import type { BadgeStatus } from '@traction/core/api/badges';
import { findBadge, type BadgeDefinition } from '@traction/core/badges';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useBadges } from '../../api/badges';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { ProgressBar } from '../ProgressBar';
import { QueryView } from '../QueryView';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BadgeEmblem } from './BadgeEmblem';

type Badge = BadgeDefinition & BadgeStatus;

/** Earned badges first, then locked ones by how close they are. */
function sortBadges(statuses: BadgeStatus[]): Badge[] {
  return statuses
    .flatMap(status => {
      const definition = findBadge(status.code);
      return definition ? [{ ...definition, ...status }] : [];
    })
    .sort((a, b) => b.progress / b.target - a.progress / a.target || a.target - b.target);
}

interface Props {
  userId: string;
}

/** An athlete's badges under their section label. Your own locked ones show their progress. */
export function BadgeCollection({ userId }: Props): ReactElement {
  const { t } = useTranslation();
  const { localizeText, formatDate } = useFormatters();
  const query = useBadges(userId);
  const [openBadge, setOpenBadge] = useState<Badge | null>(null);

  function describeStatus({ at, progress, target }: Badge): string {
    return at
      ? t('profile.badges.earnedOn', { date: formatDate(at) })
      : t('profile.badges.progress', { progress, target });
  }

  function renderBadge(badge: Badge): ReactElement {
    const name = localizeText(badge.name);
    return (
      <Cell
        key={badge.code}
        aria-label={`${name}, ${describeStatus(badge)}`}
        onPress={() => setOpenBadge(badge)}
      >
        <BadgeEmblem code={badge.code} size={56} isLocked={!badge.at} />
        <Text
          variant="micro"
          color={badge.at ? 'text' : 'quiet'}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {name}
        </Text>
        {!badge.at && (
          <BarSlot aria-hidden>
            <ProgressBar
              label={name}
              fraction={badge.progress / badge.target}
              color="data"
              height={3}
            />
          </BarSlot>
        )}
      </Cell>
    );
  }

  return (
    <Column $gap={space.x3}>
      <SectionLabel
        title={t('profile.badges.title')}
        count={query.data?.items.filter(({ at }) => at).length}
      />
      <QueryView query={query} skeletonHeights={[200]}>
        {({ items }) => (
          <Card padding={items.length > 0 ? space.x2 : space.x4}>
            {items.length > 0 ? (
              <Row $wrap $align="flex-start">
                {sortBadges(items).map(renderBadge)}
              </Row>
            ) : (
              <Text color="quiet">{t('profile.badges.none')}</Text>
            )}
          </Card>
        )}
      </QueryView>
      {openBadge && (
        <Sheet title={localizeText(openBadge.name)} onClose={() => setOpenBadge(null)}>
          <Column $align="center" $gap={space.x3}>
            <BadgeEmblem code={openBadge.code} size={112} isLocked={!openBadge.at} />
            <Text align="center">{localizeText(openBadge.description)}</Text>
            <Text variant="captionStrong" color={openBadge.at ? 'action' : 'quiet'}>
              {describeStatus(openBadge)}
            </Text>
          </Column>
        </Sheet>
      )}
    </Column>
  );
}

const Cell = styled(Touchable)`
  width: 33.3%;
  align-items: center;
  gap: 6px;
  padding: 10px ${space.x1}px;
`;

const BarSlot = styled.View`
  width: 44px;
`;
