import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listParties } from '../../domain/documents/exportSettings.js';
import { summarizeEstimate } from '../../domain/estimate/summarizeEstimate.js';
import { useExportSettings } from '../../hooks/useExportSettings.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useProject } from '../../hooks/useProject.js';
import { ListRow, RowGroup, SwitchRow } from '../Common/index.js';
import PartiesSheet from './PartiesSheet.js';

/** The choices that depend on who will read the PDF or the spreadsheet. */
const RecipientGroup = ({ scope }) => {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { lines, marginPct } = summarizeEstimate(useProject());
  const { settings, getSettingProps } = useExportSettings();
  const [isEditingParties, setIsEditingParties] = useState(false);
  const partyLines = listParties(settings, t).map(
    ({ label, text }) => `${label} ${text}`,
  );

  return (
    <>
      <RowGroup title={t('documents:screen.recipient')}>
        {lines.length > 0 && (
          <SwitchRow
            title={t('documents:screen.prices')}
            subtitle={t('documents:screen.pricesHint')}
            {...getSettingProps('hasPrices')}
          />
        )}
        {settings.hasPrices && marginPct > 0 && (
          <SwitchRow
            title={t('documents:screen.foldMargin')}
            subtitle={t(
              `documents:screen.${scope ? 'foldMaterialsHint' : 'foldMarginHint'}`,
              {
                pct: formatPercent(marginPct, 2),
              },
            )}
            {...getSettingProps('isMarginFolded')}
          />
        )}
        <ListRow
          title={t('documents:screen.parties')}
          subtitle={partyLines.join('\n') || t('documents:screen.partiesHint')}
          onPress={() => setIsEditingParties(true)}
        />
      </RowGroup>
      {isEditingParties && (
        <PartiesSheet onClose={() => setIsEditingParties(false)} />
      )}
    </>
  );
};

export default RecipientGroup;
