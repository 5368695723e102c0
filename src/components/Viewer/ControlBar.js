import { StyleSheet, View } from 'react-native';
import House from 'lucide-react-native/icons/house';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import Sofa from 'lucide-react-native/icons/sofa';
import { useTranslation } from 'react-i18next';

import { viewerSizes } from '../../constants/sceneTheme.js';
import {
  maxFontScales,
  palette,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { VIEWS } from '../../domain/scene/createSceneBuilder.js';
import { useOptimisticChoice } from '../../hooks/useOptimisticChoice.js';
import { useProject } from '../../hooks/useProject.js';
import { useToast } from '../../hooks/useToast.js';
import { AppText, Badge, Icon, Segments, Touchable } from '../Common/index.js';

const ToolButton = ({ icon, label, badge, isOpen, ...touchableProps }) => (
  <Touchable
    aria-label={label}
    aria-expanded={isOpen}
    style={[styles.tool, isOpen && styles.openTool]}
    {...touchableProps}
  >
    <View>
      <Icon name={icon} color="textInverse" />
      <View style={styles.badge}>{badge}</View>
    </View>
    <AppText
      variant="badge"
      color="textInverse"
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScales.caption}
    >
      {label}
    </AppText>
  </Touchable>
);

const ControlBar = ({
  viewer,
  openTool,
  isCapturing,
  onOpen,
  onTakeSnapshot,
}) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { snapshots, furniture } = useProject();
  const snapshotCount = snapshots.length;
  const hasFurniture = viewer.hasFurniture && furniture.length > 0;

  const [shownTool, chooseTool] = useOptimisticChoice(openTool, onOpen);

  const getToolProps = tool => ({
    label: t(`viewer:${tool}.title`),
    isOpen: tool === shownTool,
    disabled: !viewer.hasPicture,
    onPress: () => chooseTool(tool === shownTool ? null : tool),
  });
  const toggleFurniture = () =>
    furniture.length > 0
      ? viewer.setHasFurniture(!hasFurniture)
      : showToast({ message: t('viewer:furniture.none') });

  return (
    <View style={styles.controls}>
      <Segments
        isTabs
        label={t('viewer:view')}
        options={VIEWS.map(value => ({
          value,
          label: t(`viewer:views.${value}`),
        }))}
        value={viewer.view}
        onChange={viewer.setView}
        style={[styles.group, styles.views]}
      />
      <View style={[styles.group, styles.tools]}>
        <ToolButton icon={House} {...getToolProps('roof')} />
        <ToolButton icon={PaintRoller} {...getToolProps('finishes')} />
        <Touchable
          aria-label={t('viewer:snapshots.take')}
          disabled={isCapturing || !viewer.canTakeSnapshot}
          onPress={onTakeSnapshot}
          style={styles.shutter}
        >
          <Icon name="camera" size={sizes.iconLarge} color="brand" />
        </Touchable>
        <ToolButton
          role="switch"
          aria-checked={hasFurniture}
          icon={Sofa}
          label={t('viewer:furniture.title')}
          badge={
            <View style={[styles.state, hasFurniture && styles.stateOn]}>
              <Icon
                name={hasFurniture ? 'checkmark' : 'close'}
                size={sizes.iconBadge}
                color={hasFurniture ? 'success' : 'textLabel'}
              />
            </View>
          }
          onPress={toggleFurniture}
        />
        <ToolButton
          icon="images-outline"
          badge={
            snapshotCount > 0 && (
              <Badge
                tone="info"
                label={String(snapshotCount)}
                style={styles.count}
              />
            )
          }
          {...getToolProps('snapshots')}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  group: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: viewerSizes.minControlsWidth,
    maxWidth: viewerSizes.controlsWidth,
  },
  views: { ...shadows.bar, borderRadius: radii.md },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: palette.overlayButton,
  },
  openTool: { borderRadius: radii.md, backgroundColor: palette.brand },
  tool: {
    flex: 1,
    minHeight: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  shutter: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: palette.surface,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: spacing.lg,
    width: sizes.icon,
    alignItems: 'flex-start',
  },
  count: { paddingHorizontal: spacing.xs, paddingVertical: 0 },
  state: {
    padding: sizes.border,
    borderRadius: radii.round,
    backgroundColor: palette.border,
  },
  stateOn: { backgroundColor: palette.successTint },
});

export default ControlBar;
