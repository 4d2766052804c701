import type { SkillRecord } from '@traction/core/api/records';
import { findSkill } from '@traction/core/skills/index';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useFormatters } from '../../i18n/format';
import { radius, space } from '../../theme';
import { AthleteName } from '../AthleteName';
import { Card } from '../Card';
import { VideoIcon } from '../icons/VideoIcon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { RecordStatusTag } from './RecordStatusTag';
import { useSkillFormatters } from './useSkillFormatters';

interface Props {
  record: SkillRecord;
  /** Names the athlete instead of the review state. */
  showsAthlete?: boolean;
  onPress(): void;
}

/** A record in a list, with the poster of its video. */
export function RecordCard({ record, showsAthlete = false, onPress }: Props): ReactElement {
  const { formatRelativeTime } = useFormatters();
  const { formatSkillName, formatValue } = useSkillFormatters();
  const skill = findSkill(record.skillId);
  return (
    <Card barColor={skill?.category} padding={space.x3} onPress={onPress}>
      <Row $gap={space.x3}>
        <Thumbnail aria-hidden>
          <VideoIcon color="quiet" />
          {record.thumbnailUrl ? (
            <Image source={{ uri: record.thumbnailUrl }} style={StyleSheet.absoluteFill} />
          ) : null}
        </Thumbnail>
        <Column $fill $gap={space.x1}>
          <Row $wrap $justify="space-between" $gap={space.x1}>
            <Text variant="bodyStrong">{formatSkillName(record.skillId)}</Text>
            <Text variant="subheading" tabular>
              {formatValue(skill, record.value)}
            </Text>
          </Row>
          <Row $wrap $justify="space-between" $gap={space.x1}>
            {showsAthlete ? (
              <AthleteName athlete={record.athlete} variant="caption" />
            ) : (
              <RecordStatusTag record={record} />
            )}
            <Text variant="caption" color="quiet">
              {formatRelativeTime(record.createdAt)}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const Thumbnail = styled.View`
  width: 56px;
  height: 56px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${radius.control}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;
