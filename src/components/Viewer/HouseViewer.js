import { useCallback, useRef, useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { siteColors } from '../../constants/sceneTheme.js';
import { opacities, palette, sizes } from '../../constants/theme.js';
import { useOpenProjectStore } from '../../hooks/useAppContext.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useProject } from '../../hooks/useProject.js';
import ControlBar from './ControlBar.js';
import FinishOptions from './FinishOptions.js';
import OptionsPanel from './OptionsPanel.js';
import RoofOptions from './RoofOptions.js';
import SceneOverlay from './SceneOverlay.js';
import SceneSurface from './SceneSurface.js';
import SnapshotSheet from './SnapshotSheet.js';
import { useSnapshots } from './useSnapshots.js';
import { useViewer } from './useViewer.js';

const PANEL_CONTENTS = { roof: RoofOptions, finishes: FinishOptions };

/** With `onSnapshotSaved`, the viewer asks for a snapshot. */
const HouseViewer = ({ onSnapshotSaved, onRendererError }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isWide = useIsWide();
  const flushSaves = useOpenProjectStore(state => state.flushSaves);
  const canvasRef = useRef(null);
  const lookGestureRef = useRef(undefined);
  const [frame, setFrame] = useState(null);
  const [openTool, setOpenTool] = useState(null);
  const viewer = useViewer(useProject(), frame);
  const { isCapturing, takeSnapshot, removeSnapshot } = useSnapshots(
    canvasRef,
    onSnapshotSaved,
  );

  const PanelContent = PANEL_CONTENTS[openTool];
  const isLandscape = width > height;
  // On a phone, a panel takes the place of the other controls.
  const isCompact =
    Boolean(PanelContent) && !(isWide && height > sizes.sheetWidth);

  const closeTool = useCallback(() => setOpenTool(null), []);
  const showTool = tool => {
    // A panel measures its changes from the total that it opens with.
    flushSaves();
    setOpenTool(tool);
    if (tool === 'roof') {
      viewer.setView('overview');
    }
  };
  const handleLayout = ({ nativeEvent: { layout } }) => {
    // In landscape the house fits between the buttons of the top bar.
    const top = isLandscape ? 0 : sizes.touchTarget;
    if (layout.width > 0 && layout.height > top) {
      setFrame({ ...layout, y: layout.y + top, height: layout.height - top });
    }
  };

  const stageInsets = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: PanelContent ? 0 : insets.right,
    paddingBottom: PanelContent && !isLandscape ? 0 : insets.bottom,
  };

  return (
    <View role="main" style={[styles.viewer, isLandscape && styles.landscape]}>
      <StatusBar barStyle="dark-content" />
      {frame && viewer.scene && (
        <SceneSurface
          canvasRef={canvasRef}
          gestureRef={lookGestureRef}
          scene={viewer.scene}
          controller={viewer.controller}
          frame={frame}
          onFirstFrame={viewer.handleFirstFrame}
          onError={onRendererError}
        />
      )}
      {isCapturing && <View style={[StyleSheet.absoluteFill, styles.flash]} />}
      <View style={[styles.stage, stageInsets]}>
        <SceneOverlay
          viewer={viewer}
          lookGestureRef={lookGestureRef}
          isSnapshotRequested={Boolean(onSnapshotSaved)}
          isCompact={isCompact}
          onLayout={handleLayout}
        />
        {!isCompact && (
          <ControlBar
            viewer={viewer}
            openTool={openTool}
            isCapturing={isCapturing}
            onOpen={showTool}
            onTakeSnapshot={takeSnapshot}
          />
        )}
      </View>
      {PanelContent && (
        <View style={isLandscape ? styles.panelBeside : styles.panelBelow}>
          <OptionsPanel
            key={openTool}
            title={t(`viewer:${openTool}.title`)}
            isBeside={isLandscape}
            onClose={closeTool}
          >
            <PanelContent viewer={viewer} />
          </OptionsPanel>
        </View>
      )}
      {openTool === 'snapshots' && (
        <SnapshotSheet
          canTake={viewer.canTakeSnapshot}
          onTake={() => {
            closeTool();
            takeSnapshot();
          }}
          onDelete={removeSnapshot}
          onClose={closeTool}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: siteColors.horizon },
  landscape: { flexDirection: 'row' },
  stage: { flex: 1, pointerEvents: 'box-none' },
  flash: { opacity: opacities.pressed, backgroundColor: palette.surface },
  panelBelow: { maxHeight: '56%' },
  panelBeside: {
    width: sizes.sidePanelWidth,
    maxWidth: '55%',
    pointerEvents: 'box-none',
  },
});

export default HouseViewer;
