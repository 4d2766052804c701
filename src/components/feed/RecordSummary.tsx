import type { ActivityDetails } from '@traction/core/api/activityDetails';
import { findSkill } from '@traction/core/skills/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { TierEmblem } from '../arena/TierEmblem';
import { PlayIcon } from '../icons/PlayIcon';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  recordId: string;
  record: NonNullable<ActivityDetails['record']>;
}

/** The body of a record's card, which opens its video. */
export function RecordSummary({ recordId, record: { skillId, value, tier } }: Props): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const navigation = useStackNavigation();
  const skill = findSkill(skillId);
  return (
    <Touchable
      accessibilityHint={t('feed.record.openVideo')}
      onPress={() => navigation.push('Record', { recordId })}
    >
      <Row $gap={space.x3}>
        <TierEmblem tier={tier} size={56} />
        <Column $fill>
          <Text variant="title" tabular>
            {t(skill?.unit === 'seconds' ? 'common.seconds' : 'common.reps', { count: value })}
          </Text>
          <Row $gap={space.x2} $wrap>
            {skill && <Text variant="bodyStrong">{localizeText(skill.name)}</Text>}
            {tier && <Tag label={t(`common.tiers.${tier}`)} color={tier} />}
          </Row>
        </Column>
        <IconTile icon={PlayIcon} color="record" />
      </Row>
    </Touchable>
  );
}
