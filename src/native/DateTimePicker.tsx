import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { CalendarIcon } from '../components/icons/CalendarIcon';
import { ClockIcon } from '../components/icons/ClockIcon';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useFormatters } from '../i18n/format';
import type { DateTimePickerProps } from '../services/dateTimePicker';
import { MIN_TARGET_SIZE, radius, space } from '../theme';

function IosField({ label, onChange, ...pickerProps }: DateTimePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const { dateLocale } = useFormatters();
  return (
    <IosFrame>
      <SystemPicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        locale={dateLocale}
        themeVariant={scheme}
        accentColor={colors.action}
        onValueChange={(_event, value) => onChange(value)}
      />
    </IosFrame>
  );
}

function AndroidField({ label, onChange, ...pickerProps }: DateTimePickerProps): ReactElement {
  const { formatDate } = useFormatters();
  const text = formatDate(pickerProps.value, pickerProps.mode);
  const FieldIcon = pickerProps.mode === 'date' ? CalendarIcon : ClockIcon;

  function openDialog(): void {
    DateTimePickerAndroid.open({
      ...pickerProps,
      onValueChange: (_event, value) => onChange(value),
    });
  }

  return (
    <AndroidButton aria-label={`${label}, ${text}`} onPress={openDialog}>
      <Text variant="bodyStrong" tabular>
        {text}
      </Text>
      <FieldIcon size={20} color="quiet" />
    </AndroidButton>
  );
}

/** The compact system picker on iOS, and a button for the system dialog on Android. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'ios' ? <IosField {...props} /> : <AndroidField {...props} />;
}

const IosFrame = styled(Row)`
  min-height: ${MIN_TARGET_SIZE}px;
`;

const AndroidButton = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${space.x2}px;
  padding: ${space.x3}px 14px;
  border-radius: ${radius.control}px;
  border: 1px solid ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.raised};
`;
