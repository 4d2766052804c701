import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ExerciseBrowser } from '../../components/workout/catalog/ExerciseBrowser';
import type { ScreenProps } from '../../navigation/types';

/** The exercise catalog. */
export function CatalogScreen({ navigation }: ScreenProps<'Catalog'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('training.catalog.title')}>
      <ExerciseBrowser
        includesArchived
        onSelect={exercise => navigation.navigate('Exercise', { exerciseId: exercise.id })}
      />
    </Screen>
  );
}
