import type { BoardScope } from '@traction/core/api/skills';
import { findSkill } from '@traction/core/skills/index';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSkillBoard } from '../../api/skills';
import { BoardList } from '../../components/arena/BoardList';
import { BoardRow } from '../../components/arena/BoardRow';
import { SkillOverview } from '../../components/arena/SkillOverview';
import { useSkillFormatters } from '../../components/arena/useSkillFormatters';
import { Button } from '../../components/Button';
import { PinIcon } from '../../components/icons/PinIcon';
import { VideoIcon } from '../../components/icons/VideoIcon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { PlacePickerSheet } from '../../components/map/PlacePickerSheet';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFormatters } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/types';

const SEGMENTS = ['everyone', 'friends', 'park'] as const;

/** A skill with its boards: everyone, friends and one park. */
export function SkillScreen({ route, navigation }: ScreenProps<'Skill'>): ReactElement {
  const { skillId, placeId } = route.params;
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatters();
  const { formatSkillName, formatValue } = useSkillFormatters();
  const [scope, setScope] = useState<BoardScope>('everyone');
  const [isParkSelected, setIsParkSelected] = useState(placeId !== undefined);
  const [isPickingPlace, setIsPickingPlace] = useState(false);

  const skill = findSkill(skillId);
  const boardPlaceId = isParkSelected ? placeId : undefined;
  const segment = boardPlaceId ? 'park' : scope;
  const query = useSkillBoard(skillId, boardPlaceId ? { placeId: boardPlaceId } : { scope });
  const { ownEntry, place } = query.data?.firstPage ?? {};

  function selectSegment(value: (typeof SEGMENTS)[number]): void {
    setIsParkSelected(value === 'park');
    if (value !== 'park') setScope(value);
    else if (!placeId) setIsPickingPlace(true);
  }

  const footer = skill && (
    <>
      {ownEntry && (
        <BoardRow entry={ownEntry} valueText={formatValue(skill, ownEntry.value)} isPinned />
      )}
      <Button
        label={t('arena.submit')}
        icon={VideoIcon}
        onPress={() => navigation.navigate('SubmitRecord', { skillId, placeId: boardPlaceId })}
      />
    </>
  );

  return (
    <Screen
      eyebrow={skill && t(`common.categories.${skill.category}`)}
      title={formatSkillName(skillId)}
      footer={footer}
    >
      <BoardList
        query={query}
        isFriendsBoard={segment === 'friends'}
        formatValue={value => formatValue(skill, value)}
      >
        {skill && <SkillOverview skill={skill} />}
        <SectionLabel title={t('arena.board.title')} />
        <SegmentedControl
          label={t('arena.board.title')}
          options={SEGMENTS.map(value => ({ value, label: t(`arena.board.scopes.${value}`) }))}
          value={segment}
          onChange={selectSegment}
        />
        {segment === 'park' && (
          <ListGroup>
            <ListRow
              icon={PinIcon}
              title={place ? formatPlaceName(place) : t('arena.board.scopes.park')}
              subtitle={t('arena.board.changePark')}
              onPress={() => setIsPickingPlace(true)}
            />
          </ListGroup>
        )}
      </BoardList>
      {isPickingPlace && (
        <PlacePickerSheet
          onSelect={selectedPlace => {
            navigation.setParams({ placeId: selectedPlace.id });
            setIsPickingPlace(false);
          }}
          onClose={() => setIsPickingPlace(false)}
        />
      )}
    </Screen>
  );
}
