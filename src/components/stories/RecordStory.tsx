import type { SkillRecord } from '@traction/core/api/records';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { findSkill } from '@traction/core/skills/index';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../api/records';
import { useFormatters } from '../../i18n/format';
import { ErrorState } from '../ErrorState';
import { QueryView } from '../QueryView';
import { StoryPreview } from './StoryPreview';

interface Props {
  recordId: string;
}

/** The story of a validated record. */
export function RecordStory({ recordId }: Props): ReactElement {
  const { t } = useTranslation();
  const { localizeText, formatDate, formatNumber, formatPlaceName } = useFormatters();
  const query = useRecord(recordId);

  function renderPreview({
    skillId,
    status,
    tier,
    value,
    athlete,
    place,
    createdAt,
  }: SkillRecord): ReactElement {
    const skill = findSkill(skillId);
    if (!skill || status !== 'validated') {
      return (
        <ErrorState error={new RefusalError(commonRefusals.notFound)} onRetry={query.refetch} />
      );
    }
    const tierFigures = tier
      ? [{ value: t(`common.tiers.${tier}`), label: t('stories.tier') }]
      : [];
    return (
      <StoryPreview
        story={{
          color: tier ?? 'record',
          eyebrow: t('stories.record'),
          title: localizeText(skill.name),
          artwork: { kind: 'emblem', tier },
          mainFigure: {
            value: formatNumber(value),
            label: t(`stories.units.${skill.unit}`, { count: value }),
          },
          figures: [
            ...tierFigures,
            { value: t(`common.categories.${skill.category}`), label: t('stories.category') },
            { value: formatDate(createdAt, 'dayMonth'), label: t('stories.date') },
          ],
          byline: athlete.displayName,
          footnote: place ? formatPlaceName(place) : t('stories.judged'),
        }}
      />
    );
  }

  return (
    <QueryView query={query} skeletonHeights={[480]}>
      {renderPreview}
    </QueryView>
  );
}
