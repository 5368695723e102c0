import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme.js';
import { presentBasis } from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { AppText, Banner, SectionTitle, Sheet } from '../Common/index.js';
import AmountRow from './AmountRow.js';

const BasisSheet = ({ onClose }) => {
  const { project, context, t } = useEstimate();
  const { notes, exclusions, assumptions } = presentBasis(project, context);
  return (
    <Sheet title={t('estimate:summary.showBasis')} onClose={onClose}>
      <AppText>{notes.join(' ')}</AppText>
      <View style={styles.section}>
        <SectionTitle>{t('estimate:basis.exclusions')}</SectionTitle>
        {exclusions.map(exclusion => (
          <View key={exclusion} style={styles.listItem}>
            <AppText aria-hidden color="textHint">
              •
            </AppText>
            <AppText style={styles.listText}>{exclusion}</AppText>
          </View>
        ))}
      </View>
      <View style={styles.section}>
        <SectionTitle>{t('estimate:basis.assumptions')}</SectionTitle>
        {assumptions.map(({ label, value }) => (
          <AmountRow key={label} label={label} text={value} />
        ))}
      </View>
      <Banner message={t('common:disclaimer')} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  listItem: { flexDirection: 'row', gap: spacing.sm },
  listText: { flex: 1 },
});

export default BasisSheet;
