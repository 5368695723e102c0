import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  maxFontScales,
  palette,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { TOOL_NAMES } from '../../domain/plan/tools/index.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint.js';
import { FontScaleLimit } from '../Common/index.js';
import PlanCanvas from './Canvas/PlanCanvas.js';
import { usePlanViewport } from './Canvas/usePlanViewport.js';
import KeyboardShortcuts from './KeyboardShortcuts';
import SelectionPanel from './Panels/SelectionPanel.js';
import SelectionSheet from './Panels/SelectionSheet.js';
import RefusalNotice from './RefusalNotice.js';
import ToolDock from './Tools/ToolDock.js';
import ViewControls from './Tools/ViewControls.js';
import { EditorContext, useEditorContext } from './usePlanEditor.js';

const useMeasuredHeight = () => {
  const [height, setHeight] = useState(0);
  // A screen under the top one has no size in browsers.
  const handleLayout = ({ nativeEvent: { layout } }) =>
    layout.height > 0 && setHeight(layout.height);
  return [height, handleLayout];
};

/** The editor's context, with a new selection one paint late, so that the canvas highlights it before its panel renders. */
const usePanelContext = () => {
  const context = useEditorContext();
  const paintedContext = useValueAfterPaint(context);
  return paintedContext.selection?.id === context.selection?.id
    ? context
    : paintedContext;
};

/**
 * The canvas with its tools and selection panel, inside a `PlanEditorProvider`.
 * `topBar` floats over the canvas. On wide screens `overview` fills the side
 * panel while nothing is selected. Set `isAboveBar` when a bar under the
 * workspace already clears the home indicator.
 */
const PlanWorkspace = ({
  toolNames = TOOL_NAMES,
  underlayOpacity,
  tracingPaints,
  hasFurniture = false,
  isAboveBar = false,
  topBar,
  overview,
}) => {
  const panelContext = usePanelContext();
  const { selection } = panelContext;
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [topBarHeight, handleTopBarLayout] = useMeasuredHeight();
  const [dockHeight, handleDockLayout] = useMeasuredHeight();
  const [sheetHeight, handleSheetLayout] = useMeasuredHeight();

  const bottomInset = isAboveBar ? 0 : insets.bottom;
  const isPanelAtSide = isWide || (width > height && width > sizes.sheetWidth);
  const hasSheet = Boolean(selection) && !isPanelAtSide;
  const panel = (
    <EditorContext value={panelContext}>
      <SelectionPanel />
    </EditorContext>
  );
  const sideContent = selection ? panel : isWide && overview;
  const isLandscapePhone = isPanelAtSide && height < sizes.sheetWidth;
  // On a phone, the dock and the selection panel together would hide the plan.
  const hasDock = !selection || (isPanelAtSide && !isLandscapePhone);
  // The plan also gets the space between the chips in the corners.
  const cornerHeight = isLandscapePhone ? sizes.control : 0;
  const dockInset = hasDock ? dockHeight - cornerHeight : bottomInset;
  const { viewport, fitPlan } = usePlanViewport({
    top: Math.max(topBarHeight - cornerHeight, 0),
    bottom: hasSheet ? sheetHeight + spacing.xl : dockInset,
  });

  return (
    <FontScaleLimit max={maxFontScales.bar}>
      <View style={styles.workspace}>
        <View style={styles.stage}>
          <PlanCanvas
            viewport={viewport}
            underlayOpacity={underlayOpacity}
            tracingPaints={tracingPaints}
          />
          <View
            onLayout={handleTopBarLayout}
            style={[styles.floating, styles.top]}
          >
            {topBar}
            <RefusalNotice />
          </View>
          {hasSheet && (
            <SelectionSheet
              availableHeight={viewport.size?.height ?? height}
              bottomInset={bottomInset}
              onLayout={handleSheetLayout}
            >
              {panel}
            </SelectionSheet>
          )}
          {hasDock && (
            <View
              testID="plan-dock"
              onLayout={handleDockLayout}
              style={[
                styles.floating,
                styles.bottom,
                { paddingBottom: bottomInset + spacing.sm },
              ]}
            >
              <ToolDock
                toolNames={toolNames}
                canvasSize={viewport.size ?? { width, height }}
              >
                <ViewControls
                  controls={viewport.controls}
                  hasFurniture={hasFurniture}
                  onFit={fitPlan}
                />
              </ToolDock>
            </View>
          )}
        </View>
        {isPanelAtSide && sideContent && (
          <View style={[styles.sidePanel, { paddingBottom: bottomInset }]}>
            {sideContent}
          </View>
        )}
        {viewport.scale !== null && (
          <KeyboardShortcuts
            toolNames={toolNames}
            controls={viewport.controls}
            onFit={fitPlan}
          />
        )}
      </View>
    </FontScaleLimit>
  );
};

const styles = StyleSheet.create({
  workspace: { flex: 1, flexDirection: 'row' },
  stage: { flex: 1 },
  floating: {
    position: 'absolute',
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  top: { top: 0 },
  bottom: { bottom: 0 },
  sidePanel: {
    width: sizes.sidePanelWidth,
    maxWidth: '45%',
    paddingTop: spacing.md,
    borderLeftWidth: sizes.border,
    borderLeftColor: palette.border,
    backgroundColor: palette.surface,
  },
});

export default PlanWorkspace;
