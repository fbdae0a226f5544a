import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  RowGroup,
  SectionHeading,
  SegmentedControl,
  SettingsRow,
} from '@/shared/components';
import {
  selectSettings,
  settingsChanged,
  settingsStateSchema,
  useAppDispatch,
  useAppSelector,
} from '@/state';

const THEMES = settingsStateSchema.shape.theme.options;
const LANGUAGES = settingsStateSchema.shape.language.options;

export function AppearanceSettings(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { theme, language } = useAppSelector(selectSettings);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <>
      <SectionHeading title={t('settings.appearance')} />
      <RowGroup>
        <SettingsRow icon="moon-outline" title={t('settings.theme')}>
          <SegmentedControl
            accessibilityLabel={t('settings.theme')}
            options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
            value={theme}
            onChange={(value) => dispatch(settingsChanged({ theme: value }))}
          />
        </SettingsRow>
        <SettingsRow
          icon="language-outline"
          title={t('settings.language')}
          value={t(`settings.languages.${language}`)}
          onPress={() => setIsChoosingLanguage(true)}
        />
      </RowGroup>
      <ActionSheet
        isVisible={isChoosingLanguage}
        title={t('settings.language')}
        onClose={() => setIsChoosingLanguage(false)}
        actions={LANGUAGES.map((value) => ({
          label: t(`settings.languages.${value}`),
          isSelected: value === language,
          onPress: () => dispatch(settingsChanged({ language: value })),
        }))}
      />
    </>
  );
}
