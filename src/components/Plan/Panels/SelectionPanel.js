import { useFocusReturn } from '../../Common/index.js';
import { useEditorContext } from '../usePlanEditor.js';
import FurniturePanel from './FurniturePanel.js';
import OpeningPanel from './OpeningPanel.js';
import RoomPanel from './RoomPanel.js';
import StairPanel from './StairPanel.js';
import WallPanel from './WallPanel.js';

const PANELS = {
  wall: WallPanel,
  opening: OpeningPanel,
  stair: StairPanel,
  room: RoomPanel,
  furniture: FurniturePanel,
};

const SelectionPanel = () => {
  const { selection, element, formVersion } = useEditorContext();
  useFocusReturn();
  const Panel = PANELS[selection.type];
  return <Panel key={`${selection.id}-${formVersion}`} element={element} />;
};

export default SelectionPanel;
