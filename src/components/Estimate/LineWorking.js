import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import { presentWorking } from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { AppText, SectionTitle } from '../Common/index.js';
import AmountRow from './AmountRow.js';
import Figure from './Figure.js';
import FigureRow from './FigureRow.js';
import Note from './Note.js';

const WorkingRows = ({ rows }) =>
  rows.map(({ name, detail, quantityText }) => (
    <FigureRow
      key={name}
      trailing={<Figure variant="label">{quantityText}</Figure>}
    >
      <AppText>{name}</AppText>
      {detail && <Note>{detail}</Note>}
    </FigureRow>
  ));

/** How a line's quantity came about, and what it uses. */
const LineWorking = ({ line }) => {
  const { project, context, t } = useEstimate();
  const working = presentWorking(project, line, context);
  if (!working) {
    return null;
  }
  const { formula, measuredText, note, rows } = working;
  return (
    <View style={styles.box}>
      <SectionTitle>{t('estimate:working.title')}</SectionTitle>
      {formula ? <AppText>{formula}</AppText> : <WorkingRows rows={rows} />}
      {line.quantityOverridden && (
        <AmountRow label={t('estimate:working.measured')} text={measuredText} />
      )}
      {formula && rows.length > 0 && (
        <View style={styles.uses}>
          <SectionTitle>{t('estimate:working.uses')}</SectionTitle>
          <WorkingRows rows={rows} />
          {note && <Note>{note}</Note>}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: sizes.border,
    borderColor: palette.border,
    borderRadius: radii.md,
    backgroundColor: palette.page,
  },
  uses: { gap: spacing.sm, marginTop: spacing.sm },
});

export default memo(LineWorking);
