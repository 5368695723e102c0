import { StyleSheet, View } from 'react-native';

import {
  palette,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../../constants/theme.js';
import { useEditorState } from '../usePlanEditor.js';
import RoomSizeInput from './RoomSizeInput.js';
import ToolBar from './ToolBar.js';
import ToolChips, { hasToolChips } from './ToolChips.js';
import ToolHint from './ToolHint.js';
import WallLengthInput from './WallLengthInput.js';

const TYPED_INPUTS = { wall: WallLengthInput, room: RoomSizeInput };

const MIN_ONE_ROW_WIDTH = 700;

// Under an open keyboard, the plan needs the height more than the chips do.
const MIN_HEIGHT_WITH_CHIPS = 400;

/** The floating bar: the tools with the active one's hint, fields and chips. `children` end the row of chips. */
const ToolDock = ({ toolNames, canvasSize: { width, height }, children }) => {
  const toolName = useEditorState(state => state.toolName);
  const TypedInput = TYPED_INPUTS[toolName];
  const isNarrow = width < sizes.narrowBreakpoint;
  const isOneRow = width >= MIN_ONE_ROW_WIDTH;
  const hasChips =
    width >= sizes.sheetWidth || !TypedInput || height >= MIN_HEIGHT_WITH_CHIPS;

  return (
    <View style={[styles.dock, isNarrow && styles.narrowDock]}>
      <View style={[styles.chips, !hasChips && styles.hidden]}>
        {hasToolChips(toolName) && <ToolChips toolName={toolName} />}
        {children}
      </View>
      <View style={[styles.card, isNarrow && styles.narrowCard]}>
        {TypedInput && <ToolHint />}
        <View style={[styles.controls, isOneRow && styles.row]}>
          <View style={isOneRow && styles.cell}>
            {TypedInput ? <TypedInput /> : <ToolHint />}
          </View>
          <ToolBar toolNames={toolNames} style={isOneRow && styles.toolCell} />
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dock: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  narrowDock: { paddingHorizontal: spacing.xxs },
  chips: {
    flexDirection: 'row',
    columnGap: spacing.xs,
    pointerEvents: 'box-none',
  },
  hidden: { display: 'none' },
  card: {
    ...shadows.bar,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.xl,
    backgroundColor: palette.surface,
  },
  narrowCard: { paddingHorizontal: spacing.xxs, borderRadius: radii.md },
  row: { flexDirection: 'row-reverse', alignItems: 'center' },
  controls: { gap: spacing.sm },
  cell: { flex: 1 },
  toolCell: { width: sizes.sidePanelWidth + spacing.xl },
});

export default ToolDock;
