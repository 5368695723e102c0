import PlanEditor from '../components/Plan/PlanEditor.js';
import PlanEditorProvider from '../components/Plan/PlanEditorProvider.js';
import { useStores } from '../hooks/useAppContext.js';
import { useProject } from '../hooks/useProject.js';

const PlanEditorScreen = () => {
  const project = useProject();
  const { applyEdit, undo, redo } = useStores().openProject.getState();
  return (
    <PlanEditorProvider
      project={project}
      applyEdit={edit => applyEdit(edit, { defersEstimate: true })}
      undo={undo}
      redo={redo}
      initialToolName={project.levels[0].walls.length > 0 ? 'select' : 'room'}
    >
      <PlanEditor />
    </PlanEditorProvider>
  );
};

export default PlanEditorScreen;
