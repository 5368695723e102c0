import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { palette, spacing } from '../../constants/theme.js';
import {
  calibratePrices,
  CALIBRATION_PRICE_RANGE,
  getEstimateSettings,
  getPriceItem,
} from '../../domain/estimate/index.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import { useForm } from '../../hooks/useForm.js';
import { useSubmitEdit } from '../../hooks/useSubmitEdit.js';
import { AppText, Button, Card, TextField } from '../Common/index.js';
import TextLink from '../Estimate/TextLink.js';
import ProjectCurrencyField from './ProjectCurrencyField.js';

/** The one question that turns reference prices into money. */
const FirstPriceCard = () => {
  const { project, t, formatter } = useEstimate();
  const navigation = useNavigation();
  const submitEdit = useSubmitEdit();
  const cement = getPriceItem(project, 'cement');
  const bagKg = formatter.formatNumber(
    getEstimateSettings(project).cementBagKg,
  );
  const form = useForm({
    fields: {
      price: {
        type: 'amount',
        value: cement.source === 'user' ? cement.price : null,
        range: CALIBRATION_PRICE_RANGE,
      },
    },
    onSubmit: quote =>
      submitEdit(current => calibratePrices(current, 'cement', quote)),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.question}>
        <AppText role="heading" aria-level={2} variant="heading">
          {t('estimate:firstPrice.question', { bagKg })}
        </AppText>
        <AppText color="textSecondary">
          {t('estimate:firstPrice.reason')}
        </AppText>
      </View>
      <ProjectCurrencyField />
      <TextField
        label={t('estimate:firstPrice.label')}
        {...form.getFieldProps('price')}
      />
      <Button label={t('estimate:firstPrice.submit')} onPress={form.submit} />
      <TextLink
        label={t('estimate:firstPrice.other')}
        style={styles.link}
        onPress={() =>
          navigation.navigate('Calibration', { projectId: project.id })
        }
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderColor: palette.brandAccent },
  question: { gap: spacing.xs },
  link: { alignSelf: 'center' },
});

export default FirstPriceCard;
