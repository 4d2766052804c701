import { CATEGORIES, type Category } from '@traction/core/categories';
import type { Skill } from '@traction/core/skills/index';
import { listCategorySkills } from '@traction/core/skills/standing';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { TrophyIcon } from '../icons/TrophyIcon';
import { Column } from '../Layout';
import { ListGroup, ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { PillField } from '../PillField';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { FieldError } from './FieldError';

interface Props {
  skill: Skill | undefined;
  error?: string;
  onChange(skill: Skill): void;
}

/** The skill of a new record, chosen in a sheet. */
export function SkillField({ skill, error, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { localizeText } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);

  function renderCategory(category: Category): ReactElement {
    return (
      <PillField key={category} role="radiogroup" label={t(`common.categories.${category}`)}>
        {listCategorySkills(category).map(option => (
          <Pill
            key={option.id}
            role="radio"
            label={localizeText(option.name)}
            color={category}
            isSelected={option.id === skill?.id}
            onPress={() => {
              setIsPicking(false);
              onChange(option);
            }}
          />
        ))}
      </PillField>
    );
  }

  return (
    <Column $gap={space.x2}>
      <Text variant="captionStrong" color="quiet">
        {t('arena.form.skill')}
      </Text>
      <ListGroup>
        <ListRow
          icon={TrophyIcon}
          color={skill?.category}
          title={skill ? localizeText(skill.name) : t('arena.form.chooseSkill')}
          onPress={() => setIsPicking(true)}
        />
      </ListGroup>
      {error ? <FieldError message={error} /> : null}
      {isPicking && (
        <Sheet title={t('arena.form.chooseSkill')} onClose={() => setIsPicking(false)}>
          {CATEGORIES.map(renderCategory)}
        </Sheet>
      )}
    </Column>
  );
}
