import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { radius, space } from '../../../theme';
import { BackspaceIcon } from '../../icons/BackspaceIcon';
import { Column, Row } from '../../Layout';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface Props {
  allowsDecimal: boolean;
  onType(character: string): void;
  onErase(): void;
}

/** Large digit keys in the layout of a phone. */
export function Keypad({ allowsDecimal, onType, onErase }: Props): ReactElement {
  const { t } = useTranslation();

  function renderKey(character: string): ReactElement {
    return (
      <Key key={character} onPress={() => onType(character)}>
        <Text variant="headline">{character}</Text>
      </Key>
    );
  }

  return (
    <Column $gap={space.x2}>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits.join()} $gap={space.x2}>
          {digits.map(renderKey)}
        </Row>
      ))}
      <Row $gap={space.x2}>
        {allowsDecimal ? renderKey(t('workout.numbers.decimalSeparator')) : <Column $fill />}
        {renderKey('0')}
        <Key aria-label={t('workout.numbers.erase')} onPress={onErase}>
          <BackspaceIcon size={26} />
        </Key>
      </Row>
    </Column>
  );
}

const Key = styled(Touchable)`
  flex: 1;
  min-height: 52px;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.button}px;
  background-color: ${({ theme }) => theme.colors.raised};
`;
