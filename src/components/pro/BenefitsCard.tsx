import { billingRoutes } from '@traction/core/api/billing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks';
import { space } from '../../theme';
import { BrandMark } from '../BrandMark';
import { Card } from '../Card';
import { BoltIcon } from '../icons/BoltIcon';
import { FilterIcon } from '../icons/FilterIcon';
import { StarIcon } from '../icons/StarIcon';
import { TrendIcon } from '../icons/TrendIcon';
import { IconTile } from '../IconTile';
import { Column, Divider, Row } from '../Layout';
import { Text } from '../Text';

const BENEFITS = [
  { name: 'filters', icon: FilterIcon },
  { name: 'trends', icon: TrendIcon },
  { name: 'earlyAccess', icon: BoltIcon },
  { name: 'badge', icon: StarIcon },
] as const;

interface Props {
  headline: string;
  status?: string;
}

/** The Paywall's main card: a headline above what Pro gives. */
export function BenefitsCard({ headline, status }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: features } = useApiQuery(billingRoutes.getFeatures, {}, { persistence: 'pinned' });
  const isRecapInEarlyAccess = features?.earlyAccess.includes('monthlyRecap');
  return (
    <Card glowColor="action">
      <Row $gap={space.x3}>
        <Column $fill $gap={2}>
          <Text role="heading" variant="headline">
            {headline}
          </Text>
          {status ? <Text color="quiet">{status}</Text> : null}
        </Column>
        <BrandMark size={60} />
      </Row>
      <Divider />
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} $gap={space.x3}>
          <IconTile icon={icon} />
          <Column $fill>
            <Text variant="bodyStrong">{t(`pro.benefits.${name}.title`)}</Text>
            <Text variant="caption" color="quiet">
              {name === 'earlyAccess' && isRecapInEarlyAccess
                ? t('pro.monthlyRecapDetail')
                : t(`pro.benefits.${name}.detail`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}
