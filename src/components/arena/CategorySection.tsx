import type { Category } from '@traction/core/categories';
import {
  getCategoryPoints,
  listCategorySkills,
  type BestValue,
} from '@traction/core/skills/standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Card } from '../Card';
import { TrophyIcon } from '../icons/TrophyIcon';
import { ListGroup, ListRow } from '../ListRow';
import { SectionLabel } from '../SectionLabel';
import { SkillRow } from './SkillRow';

interface Props {
  category: Category;
  bests: readonly BestValue[];
}

/** A category's link to its ranking, followed by its skills. */
export function CategorySection({ category, bests }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const categoryName = t(`common.categories.${category}`);
  const skills = listCategorySkills(category);
  return (
    <>
      <SectionLabel title={categoryName} count={skills.length} />
      <Card padding={0} barColor={category}>
        <ListRow
          icon={TrophyIcon}
          color={category}
          title={t('arena.board.ranking', { category: categoryName })}
          subtitle={t('arena.home.categoryPoints', getCategoryPoints(category, bests))}
          onPress={() => navigation.navigate('CategoryRanking', { category })}
        />
      </Card>
      <ListGroup>
        {skills.map(skill => (
          <SkillRow key={skill.id} skill={skill} bests={bests} />
        ))}
      </ListGroup>
    </>
  );
}
