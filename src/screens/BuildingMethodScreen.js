import {
  Banner,
  Card,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenScroll,
  SectionTitle,
} from '../components/Common/index.js';
import {
  BagWeightField,
  DrainageField,
  RoofFields,
  WallSystemField,
} from '../components/Estimate/MethodChoices.js';
import MethodRow from '../components/Estimate/MethodRow.js';
import TotalBar from '../components/Estimate/TotalBar.js';
import { SIZE_RANGES } from '../domain/estimate/index.js';
import { useEstimate } from '../hooks/useEstimate.js';

const BuildingMethodScreen = () => {
  const { project, t } = useEstimate();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('estimate:method.title')}
          subtitle={project.name}
        />
      }
    >
      <ScreenScroll>
        <Banner tone="info" message={t('estimate:method.intro')} />
        <SectionTitle>{t('estimate:method.sections.walls')}</SectionTitle>
        <Card>
          <WallSystemField />
          <RoofFields />
        </Card>
        <RowGroup title={t('estimate:method.sections.sizes')}>
          {Object.keys(SIZE_RANGES).map(name => (
            <MethodRow key={name} name={name} />
          ))}
        </RowGroup>
        <SectionTitle>{t('estimate:method.sections.services')}</SectionTitle>
        <Card>
          <BagWeightField />
          <DrainageField />
        </Card>
        <RowGroup>
          <MethodRow name="dwellingCount" />
        </RowGroup>
      </ScreenScroll>
      <TotalBar />
    </Screen>
  );
};

export default BuildingMethodScreen;
