import type { PlaceReference } from '@traction/core/api/map';
import { MAX_EVENT_CAPACITY } from '@traction/core/events';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { startOfToday } from 'date-fns/startOfToday';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useFormatters } from '../../i18n/format';
import { space } from '../../theme';
import { Card } from '../Card';
import { FieldFrame } from '../FieldFrame';
import { IconButton } from '../IconButton';
import { AddIcon } from '../icons/AddIcon';
import { PinIcon } from '../icons/PinIcon';
import { SubtractIcon } from '../icons/SubtractIcon';
import { Row } from '../Layout';
import { ListGroup, ListRow } from '../ListRow';
import { PlacePickerSheet } from '../map/PlacePickerSheet';
import { Pill } from '../Pill';
import { Text } from '../Text';

const CAPACITY_PRESETS = [5, 10, 20, 50, 100];

interface FieldProps<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: NonNullable<Value>): void;
}

/** Shows the chosen place and opens the picker. */
export function PlaceField({
  value,
  error,
  onChange,
}: FieldProps<PlaceReference | undefined>): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatters();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <FieldFrame label={t('events.form.place')} error={error}>
      <ListGroup>
        <ListRow
          icon={PinIcon}
          title={value ? formatPlaceName(value) : t('events.form.choosePlace')}
          subtitle={value?.town}
          onPress={() => setIsPicking(true)}
        />
      </ListGroup>
      {isPicking && (
        <PlacePickerSheet
          onSelect={place => {
            setIsPicking(false);
            onChange(place);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

/** Edits a wall-clock time. The pickers' `Date` only carries its digits, never the instant. */
export function StartField({ value, error, onChange }: FieldProps<string>): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [datePart, timePart] = value.split('T');
  const pickerValue = parseISO(value);
  return (
    <FieldFrame label={t('events.form.start')} hint={t('events.form.startHint')} error={error}>
      <Row $gap={space.x2} $wrap>
        <DateTimePicker
          mode="date"
          label={t('events.form.date')}
          value={pickerValue}
          // The place's current date can be earlier than the phone's.
          minimumDate={min([startOfToday(), pickerValue])}
          onChange={date => onChange(`${format(date, 'yyyy-MM-dd')}T${timePart}`)}
        />
        <DateTimePicker
          mode="time"
          label={t('events.form.time')}
          value={pickerValue}
          onChange={date => onChange(`${datePart}T${format(date, 'HH:mm')}`)}
        />
      </Row>
    </FieldFrame>
  );
}

/** A stepper with presets. `minimum` rises with the number of attendees. */
export function CapacityField({
  value,
  minimum,
  error,
  onChange,
}: FieldProps<number> & { minimum: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <FieldFrame
      label={t('events.form.capacity')}
      hint={t('events.form.capacityHint')}
      error={error}
    >
      <Card padding={space.x3} gap={space.x1}>
        <Row>
          <IconButton
            icon={SubtractIcon}
            label={t('events.form.removeSeat')}
            disabled={value <= minimum}
            onPress={() => onChange(value - 1)}
          />
          <Text aria-live="polite" variant="title" align="center" tabular fill>
            {value}
          </Text>
          <IconButton
            icon={AddIcon}
            label={t('events.form.addSeat')}
            disabled={value >= MAX_EVENT_CAPACITY}
            onPress={() => onChange(value + 1)}
          />
        </Row>
        <Row role="radiogroup" $gap={space.x1} $justify="center" $wrap>
          {CAPACITY_PRESETS.filter(preset => preset >= minimum).map(preset => (
            <Pill
              key={preset}
              role="radio"
              label={String(preset)}
              isSelected={preset === value}
              onPress={() => onChange(preset)}
            />
          ))}
        </Row>
      </Card>
    </FieldFrame>
  );
}
