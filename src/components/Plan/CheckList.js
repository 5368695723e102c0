import { useTranslation } from 'react-i18next';

import {
  checkPlan,
  describeCheck,
  getCheckView,
} from '../../domain/plan/checks/index.js';
import { Banner, Icon, ListRow, RowGroup } from '../Common/index.js';
import { useEditorActions, useEditorContext } from './usePlanEditor.js';

// The rest appear as these are fixed.
const MAX_ROW_COUNT = 12;

/** What would make the estimate wrong or the house unusable. Pressing a finding shows it on the plan. */
const CheckList = ({ onSelect }) => {
  const { t } = useTranslation();
  const { project } = useEditorContext();
  const { showElement } = useEditorActions();
  const checks = checkPlan(project);

  const showCheck = check => {
    onSelect?.();
    showElement(getCheckView(check));
  };

  if (checks.length === 0) {
    return <Banner tone="success" message={t('checks:allPassed')} />;
  }
  return (
    <RowGroup>
      {checks.slice(0, MAX_ROW_COUNT).map(check => {
        const { title, hint } = describeCheck(check, t);
        return (
          <ListRow
            key={`${check.code}-${check.elementId ?? check.levelId}`}
            leading={<Icon name="warning-outline" color="warning" />}
            title={title}
            subtitle={hint}
            onPress={() => showCheck(check)}
          />
        );
      })}
    </RowGroup>
  );
};

export default CheckList;
