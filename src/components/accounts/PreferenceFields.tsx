import { LOCALES } from '@traction/core/locale';
import { ACCENTS, THEME_MODES, WEIGHT_UNITS } from '@traction/core/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import { useUpdatePreferences } from '../../api/me';
import { usePreferences } from '../../context/PreferencesContext';
import { ACTION_COLORS, radius, space } from '../../theme';
import { CheckIcon } from '../icons/CheckIcon';
import { Row } from '../Layout';
import { SectionLabel } from '../SectionLabel';
import { SegmentedControl } from '../SegmentedControl';
import { Touchable } from '../Touchable';

// Each in its own language, so that it can be found from the other one.
const LANGUAGE_NAMES = { fr: 'Français', en: 'English' };

/** Language, theme, action color and weight unit. Each choice applies at once. */
export function PreferenceFields(): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { preferences } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <>
      <SectionLabel title={t('settings.language')} />
      <SegmentedControl
        role="radio"
        label={t('settings.language')}
        options={LOCALES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={preferences.locale}
        onChange={locale => updatePreferences({ locale })}
      />
      <SectionLabel title={t('settings.theme')} />
      <SegmentedControl
        role="radio"
        label={t('settings.theme')}
        options={THEME_MODES.map(value => ({ value, label: t(`settings.themes.${value}`) }))}
        value={preferences.theme}
        onChange={theme => updatePreferences({ theme })}
      />
      <Row role="radiogroup" aria-label={t('settings.accent')} $gap={space.x2}>
        {ACCENTS.map(accent => (
          <Swatch
            key={accent}
            role="radio"
            aria-label={t(`settings.accents.${accent}`)}
            aria-checked={accent === preferences.accent}
            onPress={() => updatePreferences({ accent })}
            style={{ backgroundColor: ACTION_COLORS[accent][scheme] }}
          >
            {accent === preferences.accent && <CheckIcon color="onAction" />}
          </Swatch>
        ))}
      </Row>
      <SectionLabel title={t('settings.weightUnit')} />
      <SegmentedControl
        role="radio"
        label={t('settings.weightUnit')}
        options={WEIGHT_UNITS.map(value => ({ value, label: t(`settings.weightUnits.${value}`) }))}
        value={preferences.weightUnit}
        onChange={weightUnit => updatePreferences({ weightUnit })}
      />
    </>
  );
}

const Swatch = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-radius: ${radius.button}px;
`;
