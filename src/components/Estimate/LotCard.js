import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, sizes, spacing } from '../../constants/theme.js';
import { groupLines, presentLine } from '../../domain/estimate/index.js';
import { useDeferredRows } from '../../hooks/useDeferredRows.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useOptimisticChoice } from '../../hooks/useOptimisticChoice.js';
import {
  AppText,
  Card,
  Icon,
  SectionTitle,
  Touchable,
} from '../Common/index.js';
import ExcludedLineRow from './ExcludedLineRow.js';
import Figure from './Figure.js';
import LineRow from './LineRow.js';
import LotMarker from './LotMarker.js';
import Note from './Note.js';
import Wrap from './Wrap.js';

const EMPTY_LOT = { lines: [], subtotal: 0, sharePct: 0 };

const GroupHeading = ({ children }) => (
  <View style={styles.groupHeading}>
    <SectionTitle>{children}</SectionTitle>
  </View>
);

const LotLines = ({ lines, excludedLines, onEditLine }) => {
  const { project, context, t } = useEstimate();
  const shownLines = useDeferredRows(lines);
  const presentLines = storedLines =>
    storedLines.map(line => presentLine(project, line, context));
  return (
    <>
      {groupLines(presentLines(shownLines), context).map(group => (
        <Fragment key={group.kind}>
          <GroupHeading>{group.name}</GroupHeading>
          {group.lines.map(line => (
            <LineRow key={line.id} line={line} t={t} onEdit={onEditLine} />
          ))}
        </Fragment>
      ))}
      {excludedLines.length > 0 && (
        <GroupHeading>{t('estimate:lots.excluded')}</GroupHeading>
      )}
      {presentLines(excludedLines).map(line => (
        <ExcludedLineRow key={line.id} line={line} />
      ))}
    </>
  );
};

const LotCard = ({ lot, isOpen, onToggle, onEditLine }) => {
  const { project, summary, t, formatter } = useEstimate();
  const [isShownOpen, chooseOpen] = useOptimisticChoice(isOpen, isChosenOpen =>
    onToggle(lot, isChosenOpen),
  );
  const name = t(`common:lots.${lot}`);
  const { lines, subtotal, sharePct } =
    summary.lots.find(entry => entry.lot === lot) ?? EMPTY_LOT;
  const excludedLines = project.estimateLines.filter(
    line => line.lot === lot && line.status !== 'active',
  );
  const counts = Object.entries({
    lineCount: lines.length,
    estimatedCount: lines.filter(line => line.estimated).length,
    excludedCount: excludedLines.length,
  })
    .filter(([, count]) => count > 0)
    .map(([key, count]) => t(`estimate:lots.${key}`, { count }));

  return (
    <Card isFlush role="region" aria-label={name}>
      <Touchable
        aria-expanded={isShownOpen}
        onPress={() => chooseOpen(!isShownOpen)}
        style={styles.header}
      >
        <LotMarker lot={lot} />
        <View style={styles.titles}>
          <Wrap>
            <AppText variant="subheading">{name}</AppText>
            <Figure variant="subheading">
              {formatter.formatMoney(subtotal)}
            </Figure>
          </Wrap>
          <View style={styles.details}>
            <Note style={styles.counts}>{counts.join(' · ')}</Note>
            <Note>{formatter.formatPercent(sharePct)}</Note>
          </View>
        </View>
        <Icon
          name={isShownOpen ? 'chevron-up' : 'chevron-down'}
          size={sizes.iconSmall}
          color="textHint"
        />
      </Touchable>
      {isOpen && (
        <LotLines
          lines={lines}
          excludedLines={excludedLines}
          onEditLine={onEditLine}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  titles: { flex: 1, marginLeft: spacing.xs },
  details: { flexDirection: 'row', gap: spacing.sm },
  counts: { flex: 1 },
  groupHeading: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderTopWidth: sizes.border,
    borderTopColor: palette.border,
    backgroundColor: palette.page,
  },
});

export default memo(LotCard);
