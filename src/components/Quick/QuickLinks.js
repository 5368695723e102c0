import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { convertToPlan } from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useRunEdit } from '../../hooks/useSubmitEdit.js';
import { useToast } from '../../hooks/useToast.js';
import { Dialog, ListRow, RowGroup } from '../Common/index.js';

const CONVERSION_TOAST_MS = 8000;

/** The ways on from a quick estimate: its lines, or a plan. */
const QuickLinks = () => {
  const { project, t } = useEstimate();
  const navigation = useNavigation();
  const runEdit = useRunEdit();
  const { showToast } = useToast();
  const [isConverting, setIsConverting] = useState(false);
  const params = { projectId: project.id };

  const handleConverted = () => {
    navigation.replace('PlanEditor', params);
    showToast({
      message: t('estimate:quick.convert.done'),
      durationMs: CONVERSION_TOAST_MS,
    });
  };

  return (
    <>
      <RowGroup>
        <ListRow
          icon="list-outline"
          title={t('estimate:quick.showLines')}
          subtitle={t('estimate:quick.showLinesHint')}
          onPress={() => navigation.navigate('Estimate', params)}
        />
        <ListRow
          icon="grid-outline"
          title={t('estimate:quick.convert.action')}
          subtitle={t('estimate:quick.convert.hint')}
          onPress={() => setIsConverting(true)}
        />
      </RowGroup>
      {isConverting && (
        <Dialog
          title={t('estimate:quick.convert.title')}
          message={t('estimate:quick.convert.message')}
          confirmLabel={t('estimate:quick.convert.confirm')}
          onCancel={() => setIsConverting(false)}
          // The editor cannot show a room list, so its Undo must stop at the conversion.
          onConfirm={() =>
            runEdit(convertToPlan, handleConverted, { clearsHistory: true })
          }
        />
      )}
    </>
  );
};

export default QuickLinks;
