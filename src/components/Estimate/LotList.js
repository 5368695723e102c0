import { startTransition, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme.js';
import { findLine } from '../../domain/estimate/index.js';
import { LOTS } from '../../domain/project/enums.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { Button } from '../Common/index.js';
import AddLineSheet from './AddLineSheet.js';
import LineSheet from './LineSheet.js';
import LotCard from './LotCard.js';
import Note from './Note.js';
import TextLink from './TextLink.js';
import Wrap from './Wrap.js';

const LotList = () => {
  const { project, summary, t } = useEstimate();
  const [openLots, setOpenLots] = useState([]);
  const [editedLineId, setEditedLineId] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const editedLine = findLine(project, editedLineId);
  const lots = LOTS.filter(lot =>
    project.estimateLines.some(line => line.lot === lot),
  );
  const areAllOpen = lots.every(lot => openLots.includes(lot));

  const setLotOpen = useCallback(
    (lot, isOpen) =>
      setOpenLots(currentLots => {
        const otherLots = currentLots.filter(openLot => openLot !== lot);
        return isOpen ? [...otherLots, lot] : otherLots;
      }),
    [],
  );

  // The first lot fills the screen, so the others can render without blocking the tap.
  const openAllLots = () => {
    setLotOpen(lots[0], true);
    startTransition(() => setOpenLots(lots));
  };

  return (
    <>
      <Wrap style={styles.heading}>
        <Note>
          {t('estimate:lots.lineCount', { count: summary.lines.length })}
        </Note>
        <TextLink
          label={t(
            areAllOpen
              ? 'estimate:lots.collapseAll'
              : 'estimate:lots.expandAll',
          )}
          onPress={areAllOpen ? () => setOpenLots([]) : openAllLots}
        />
      </Wrap>
      {lots.map(lot => (
        <LotCard
          key={lot}
          lot={lot}
          isOpen={openLots.includes(lot)}
          onToggle={setLotOpen}
          onEditLine={setEditedLineId}
        />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('estimate:line.add')}
        onPress={() => setIsAdding(true)}
      />
      {editedLine && (
        <LineSheet line={editedLine} onClose={() => setEditedLineId(null)} />
      )}
      {isAdding && (
        <AddLineSheet
          lot={openLots.at(-1)}
          onAdded={lot => setLotOpen(lot, true)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingHorizontal: spacing.xs },
});

export default LotList;
