import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../hooks/useToast.js';
import ChoiceSheet from './ChoiceSheet.js';
import { usePlanImport } from './usePlanImport.js';

const LeaveSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showError } = useToast();
  const { discardJob } = usePlanImport();
  const leaveImport = () => navigation.goBack();

  return (
    <ChoiceSheet
      title={t('planImport:leave.title')}
      choices={[
        {
          icon: 'time-outline',
          title: t('planImport:leave.later'),
          subtitle: t('planImport:leave.laterHint'),
          onPress: leaveImport,
        },
        {
          isDestructive: true,
          icon: 'trash-outline',
          title: t('planImport:leave.discard'),
          subtitle: t('planImport:leave.discardHint'),
          onPress: () => discardJob().then(leaveImport, showError),
        },
      ]}
      onClose={onClose}
    />
  );
};

export default LeaveSheet;
