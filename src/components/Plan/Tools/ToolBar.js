import { StyleSheet, View } from 'react-native';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import Ruler from 'lucide-react-native/icons/ruler';
import StairsArrowUpRight from 'lucide-react-native/icons/stairs-arrow-up-right';
import VectorSquare from 'lucide-react-native/icons/vector-square';
import { useTranslation } from 'react-i18next';

import { useOptimisticChoice } from '../../../hooks/useOptimisticChoice.js';
import { useEditorActions, useEditorState } from '../usePlanEditor.js';
import CaptionedButton from './CaptionedButton.js';

const TOOL_ICONS = {
  select: MousePointer2,
  wall: BrickWall,
  room: VectorSquare,
  door: DoorOpen,
  window: Grid2x2,
  stair: StairsArrowUpRight,
  measure: Ruler,
};

const ToolBar = ({ toolNames, style }) => {
  const { t } = useTranslation();
  const toolName = useEditorState(state => state.toolName);
  const { setTool } = useEditorActions();
  const [activeName, chooseTool] = useOptimisticChoice(toolName, setTool);
  return (
    <View
      role="radiogroup"
      aria-label={t('plan:toolBar')}
      style={[styles.bar, style]}
    >
      {toolNames.map(name => (
        <CaptionedButton
          key={name}
          role="radio"
          aria-checked={name === activeName}
          icon={TOOL_ICONS[name]}
          label={t(`plan:tools.${name}`)}
          variant={name === activeName ? 'primary' : 'plain'}
          onPress={() => chooseTool(name)}
          style={styles.tool}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tool: { flexGrow: 1, flexShrink: 1 },
});

export default ToolBar;
