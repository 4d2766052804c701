import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { space } from '../../theme';
import { IconButton } from '../IconButton';
import { AddIcon } from '../icons/AddIcon';
import { LocateIcon } from '../icons/LocateIcon';

interface Props {
  isLocating: boolean;
  onLocate(): void;
  onAddPlace(): void;
}

/** Near me and Add, at the bottom right of the space that the toolbar and the panel leave. */
export function MapButtons({ isLocating, onLocate, onAddPlace }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Container pointerEvents="box-none">
      <IconButton
        icon={LocateIcon}
        label={t('map.nearMe')}
        color={isLocating ? 'action' : 'text'}
        size={48}
        aria-busy={isLocating}
        onPress={onLocate}
      />
      <IconButton
        icon={AddIcon}
        label={t('map.addPlace')}
        variant="primary"
        size={56}
        onPress={onAddPlace}
      />
    </Container>
  );
}

const Container = styled.View`
  flex-grow: 1;
  align-self: flex-end;
  align-items: center;
  justify-content: flex-end;
  gap: ${space.x3}px;
  padding: 0 ${space.x4}px ${space.x4}px;
`;
