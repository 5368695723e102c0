import { useTranslation } from 'react-i18next';

import {
  AppText,
  Banner,
  Card,
  CurrencyField,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SectionTitle,
  Segments,
  UnitSystemField,
} from '../components/Common/index.js';
import BackupSection from '../components/Export/BackupSection.js';
import { useSettingsStore } from '../hooks/useAppContext.js';
import { useToast } from '../hooks/useToast.js';
import { LANGUAGES } from '../locales/createI18n.js';

const PreferencesScreen = () => {
  const { t } = useTranslation();
  const settings = useSettingsStore();
  const { showError } = useToast();

  const getSettingProps = key => ({
    value: settings[key],
    onChange: value =>
      settings.updateSettings({ [key]: value }).catch(showError),
  });

  return (
    <Screen header={<ScreenHeader title={t('settings:title')} />}>
      <ScreenScroll>
        <SectionTitle>{t('settings:language')}</SectionTitle>
        <Card>
          <Segments
            isLabelHidden
            label={t('settings:language')}
            options={LANGUAGES.map(lng => ({
              value: lng,
              label: t('settings:languageName', { lng }),
            }))}
            {...getSettingProps('language')}
          />
          <AppText variant="caption" color="textSecondary">
            {t('settings:languageHint')}
          </AppText>
        </Card>

        <SectionTitle>{t('settings:newProjects')}</SectionTitle>
        <Card>
          <CurrencyField
            label={t('settings:defaultCurrency')}
            {...getSettingProps('defaultCurrency')}
          />
          <UnitSystemField {...getSettingProps('defaultUnitSystem')} />
          <AppText variant="caption" color="textSecondary">
            {t('settings:newProjectsHint')}
          </AppText>
        </Card>

        <BackupSection />

        <SectionTitle>{t('settings:beforeYouBuild')}</SectionTitle>
        <Banner message={t('common:disclaimer')} />
      </ScreenScroll>
    </Screen>
  );
};

export default PreferencesScreen;
