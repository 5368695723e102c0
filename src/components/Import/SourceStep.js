import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../constants/theme.js';
import { useServices } from '../../hooks/useAppContext.js';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import {
  AppText,
  Banner,
  Button,
  ButtonRow,
  Card,
  Icon,
  LoadingState,
  PinnedBar,
  ScreenScroll,
  SectionTitle,
} from '../Common/index.js';
import PagePicker from './PagePicker.js';
import UploadBox from './UploadBox.js';
import { usePlanFile } from './usePlanFile.js';
import { usePlanImport } from './usePlanImport.js';

const TIP_ICONS = {
  flat: 'sunny-outline',
  above: 'scan-outline',
  length: 'resize-outline',
};

const Tips = () => {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionTitle>{t('planImport:source.tipsTitle')}</SectionTitle>
      {Object.entries(TIP_ICONS).map(([name, icon]) => (
        <View key={name} style={styles.tip}>
          <Icon name={icon} color="brand" />
          <AppText style={styles.tipText}>
            {t(`planImport:source.tips.${name}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
};

const SourceStep = () => {
  const { t } = useTranslation();
  const { imageSource } = useServices();
  const describeError = useDescribeError();
  const { job, goToStep } = usePlanImport();
  const planFile = usePlanFile();
  const hasCamera = imageSource.hasCamera();

  const galleryAction = {
    actionLabel: t('planImport:source.gallery'),
    onAction: planFile.pickPhoto,
  };
  const actionsByRefusal = {
    'planImport:refusals.cameraDenied': galleryAction,
    'planImport:refusals.cameraUnavailable': galleryAction,
    'planImport:refusals.galleryDenied': {
      actionLabel: t('planImport:source.openSettings'),
      onAction: imageSource.openSettings,
    },
  };
  const errorBanner = planFile.error && (
    <Banner
      tone="danger"
      message={describeError(planFile.error)}
      {...actionsByRefusal[planFile.error.messageKey]}
    />
  );

  if (planFile.isBusy) {
    return <LoadingState message={t('planImport:source.opening')} />;
  }
  if (planFile.pdf) {
    return (
      <PagePicker
        pdf={planFile.pdf}
        notice={errorBanner}
        onChoose={planFile.choosePage}
        onCancel={planFile.closePdf}
      />
    );
  }
  return (
    <>
      <ScreenScroll>
        {errorBanner}
        {job && (
          <Banner
            tone="info"
            message={t('planImport:source.replacesImage')}
            actionLabel={t('planImport:source.keepImage')}
            onAction={() => goToStep('crop')}
          />
        )}
        <UploadBox acceptsDrops={!hasCamera} onPress={planFile.pickFile} />
        <Tips />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('planImport:source.privacy')}
        </AppText>
      </ScreenScroll>
      {hasCamera && (
        <PinnedBar>
          <ButtonRow>
            <Button
              variant="secondary"
              icon="images-outline"
              label={t('planImport:source.galleryShort')}
              onPress={planFile.pickPhoto}
            />
            <Button
              icon="camera-outline"
              label={t('planImport:source.camera')}
              onPress={planFile.takePhoto}
            />
          </ButtonRow>
        </PinnedBar>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tipText: { flex: 1 },
});

export default SourceStep;
