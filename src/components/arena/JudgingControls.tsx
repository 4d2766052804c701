import type { RecordDecision, SkillRecord } from '@traction/core/api/records';
import { findSkill } from '@traction/core/skills/index';
import { getTier } from '@traction/core/tiers';
import { PRESET_REASONS } from '@traction/core/moderationReasons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDecideRecord } from '../../api/records';
import { useToast } from '../../context/ToastContext';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { space } from '../../theme';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { AddIcon } from '../icons/AddIcon';
import { SubtractIcon } from '../icons/SubtractIcon';
import { Row } from '../Layout';
import { ReasonSheet } from '../moderation/ReasonSheet';
import { Text } from '../Text';
import { TierEmblem } from './TierEmblem';
import { useSkillFormatters } from './useSkillFormatters';

const REJECTION_PRESETS = ['standard', 'framing', 'edited', 'wrongSkill'] as const;

interface Props {
  record: SkillRecord;
  /** The value that an approval counts, from 1 to the claimed value. */
  value: number;
  onChangeValue(value: number): void;
}

/** Approves, lowers or rejects a pending record, then leaves the screen. */
export function JudgingControls({ record, value, onChangeValue }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { showToast } = useToast();
  const { formatValue, formatTier } = useSkillFormatters();
  const [openSheet, setOpenSheet] = useState<'reject' | 'lower' | null>(null);
  const decision = useDecideRecord();

  const skill = findSkill(record.skillId);
  const valueText = formatValue(skill, value);
  const tier = skill ? getTier(skill.tierThresholds, value) : null;
  const isLowered = value < record.claimedValue;
  const approveLabel = isLowered
    ? t('arena.judging.approveLowered', { value: valueText })
    : t('arena.judging.approve');

  function sendDecision(body: RecordDecision): void {
    decision.mutate(
      { params: { id: record.id }, body },
      {
        onSuccess() {
          setOpenSheet(null);
          showToast({
            message: t(
              body.decision === 'approve' ? 'arena.judging.approved' : 'arena.judging.rejected',
            ),
            tone: 'success',
          });
          navigation.goBack();
        },
      },
    );
  }

  return (
    <>
      <Row $gap={space.x2}>
        <IconButton
          icon={SubtractIcon}
          label={t('arena.judging.decrease')}
          disabled={value <= 1}
          onPress={() => onChangeValue(value - 1)}
        />
        <Row accessible aria-live="polite" $fill $justify="center" $gap={space.x2}>
          <TierEmblem tier={tier} size={28} />
          <Text variant="subheading" tabular maxFontSizeMultiplier={1.3}>
            {valueText} · {formatTier(tier)}
          </Text>
        </Row>
        <IconButton
          icon={AddIcon}
          label={t('arena.judging.increase')}
          disabled={!isLowered}
          onPress={() => onChangeValue(value + 1)}
        />
      </Row>
      <Row $wrap $gap={space.x2}>
        <Button
          label={t('arena.judging.reject')}
          variant="destructive"
          fill
          disabled={decision.isPending}
          onPress={() => setOpenSheet('reject')}
        />
        <Button
          label={approveLabel}
          fill
          isLoading={decision.isPending && openSheet === null}
          onPress={() =>
            isLowered ? setOpenSheet('lower') : sendDecision({ decision: 'approve' })
          }
        />
      </Row>
      {openSheet === 'reject' && (
        <ReasonSheet
          title={t('arena.judging.rejectTitle')}
          presets={REJECTION_PRESETS.map(preset => PRESET_REASONS.records[preset])}
          confirmLabel={t('arena.judging.reject')}
          isLoading={decision.isPending}
          onConfirm={reason => sendDecision({ decision: 'reject', reason })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'lower' && (
        <ReasonSheet
          title={t('arena.judging.lowerTitle')}
          presets={[
            PRESET_REASONS.records[skill?.unit ?? 'standard'],
            PRESET_REASONS.records.framing,
          ]}
          confirmLabel={approveLabel}
          isLoading={decision.isPending}
          onConfirm={reason => sendDecision({ decision: 'approve', value, reason })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
