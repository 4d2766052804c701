import type { Skill } from '@traction/core/skills/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Card } from '../Card';
import { TargetIcon } from '../icons/TargetIcon';
import { VideoIcon } from '../icons/VideoIcon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

const TOPIC_ICONS = { standard: TargetIcon, filmingTip: VideoIcon };

interface Props {
  skill: Skill;
  topics: (keyof typeof TOPIC_ICONS)[];
}

/** A skill's judging standard, its filming tip, or both. */
export function SkillGuide({ skill, topics }: Props): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  return (
    <Card barColor={skill.category}>
      {topics.map(topic => {
        const TopicIcon = TOPIC_ICONS[topic];
        return (
          <Column key={topic} $gap={space.x1}>
            <Row $gap={space.x2}>
              <TopicIcon size={16} color={skill.category} />
              <Text variant="captionStrong">{t(`arena.skill.${topic}`)}</Text>
            </Row>
            <Text variant="caption" color="quiet">
              {localizeText(skill[topic])}
            </Text>
          </Column>
        );
      })}
    </Card>
  );
}
