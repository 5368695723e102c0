import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTINGENCY_RANGE } from '../../constants/limits.js';
import { palette, sizes, spacing } from '../../constants/theme.js';
import {
  getEstimateSettings,
  OPTIONAL_SETTINGS,
  presentSummary,
  SETTING_RANGES,
  updateEstimateSettings,
} from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { Card, Chip } from '../Common/index.js';
import AmountRow from './AmountRow.js';
import SettingSheet from './SettingSheet.js';
import Wrap from './Wrap.js';

const RANGES = { ...SETTING_RANGES, contingencyPct: CONTINGENCY_RANGE };

const MarkupSheet = ({ name, onClose }) => {
  const { project, t } = useEstimate();
  const isOptional = OPTIONAL_SETTINGS.includes(name);
  const value = (isOptional ? getEstimateSettings(project) : project)[name];
  const isAmount = name === 'budget';
  return (
    <SettingSheet
      label={t(`estimate:settings.${name}.label`)}
      hint={t(`estimate:settings.${name}.hint`)}
      suffix={isAmount ? project.currency : '%'}
      field={{
        type: isAmount ? 'amount' : 'number',
        value,
        range: RANGES[name],
      }}
      setValue={(current, newValue) =>
        isOptional
          ? updateEstimateSettings(current, { [name]: newValue || null })
          : { ...current, [name]: newValue }
      }
      shortcut={
        isOptional &&
        value !== null && { label: t('estimate:settings.remove'), value: null }
      }
      onClose={onClose}
    />
  );
};

/** The footer of the estimate: subtotal, mark-ups and grand total. `children` go above them. */
const TotalsCard = ({ children }) => {
  const { project, summary, context, t, formatter } = useEstimate();
  const [editedName, setEditedName] = useState(null);
  const { totals } = presentSummary(summary, context);
  const grandTotal = totals.at(-1);
  const settings = getEstimateSettings(project);

  return (
    <Card>
      {children}
      {children && <View style={styles.divider} />}
      {totals.slice(0, -1).map(({ key, label, pct, text }) => (
        <AmountRow
          key={key}
          label={label}
          text={text}
          onPress={pct === null ? undefined : () => setEditedName(`${key}Pct`)}
        />
      ))}
      <View style={styles.divider} />
      <AmountRow isStrong label={grandTotal.label} text={grandTotal.text} />
      {settings.budget !== null && (
        <AmountRow
          label={t('estimate:settings.budget.label')}
          text={formatter.formatMoney(settings.budget)}
          onPress={() => setEditedName('budget')}
        />
      )}
      <Wrap style={styles.additions}>
        {OPTIONAL_SETTINGS.filter(name => !settings[name]).map(name => (
          <Chip
            key={name}
            icon="add"
            label={t(`estimate:settings.${name}.label`)}
            aria-label={t(`estimate:settings.${name}.add`)}
            onPress={() => setEditedName(name)}
          />
        ))}
      </Wrap>
      {editedName && (
        <MarkupSheet name={editedName} onClose={() => setEditedName(null)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  divider: { height: sizes.border, backgroundColor: palette.border },
  additions: { marginBottom: -spacing.sm },
});

export default TotalsCard;
