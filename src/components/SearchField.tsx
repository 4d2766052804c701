import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import styled from 'styled-components/native';
import { radius, space } from '../theme';
import { IconButton } from './IconButton';
import { CloseIcon } from './icons/CloseIcon';
import { MagnifierIcon } from './icons/MagnifierIcon';
import { Row } from './Layout';
import { ThemedInput } from './TextField';

interface Props extends TextInputProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
}

/** A search input with a clear button. */
export function SearchField({ label, ...inputProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Box $gap={space.x2}>
      <MagnifierIcon size={19} color="quiet" />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={80}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CloseIcon}
          label={t('common.clearSearch')}
          variant="plain"
          color="quiet"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </Box>
  );
}

const Box = styled(Row)`
  padding-left: 14px;
  border-radius: ${radius.button}px;
  border: 1px solid ${({ theme }) => theme.colors.hairline};
  background-color: ${({ theme }) => theme.colors.card};
`;

const Input = styled(ThemedInput)`
  flex: 1;
  min-width: 0;
  min-height: 46px;
`;
