import throttle from 'lodash.throttle';
import { createStore } from 'zustand/vanilla';

import {
  DEFAULT_SETTINGS,
  getEditorContext,
} from '../domain/plan/editorContext.js';
import { checkEdit } from '../domain/plan/edits/checkEdit.js';
import { deleteElement, moveElement } from '../domain/plan/elements.js';
import { getTolerances } from '../domain/plan/snapping/tolerances.js';
import { TOOLS } from '../domain/plan/tools/index.js';
import { isRefusal } from '../utils/refusal.js';

const PREVIEW_INTERVAL_MS = 16;

// Typed input snaps as a mouse would at 1 cm a pixel, whatever the zoom.
const TYPED_INPUT_POINTER = { metresPerPixel: 0.01, isTouch: false };

/**
 * The state of one plan editor: its level, tool, selection and preview.
 *
 * The project lives elsewhere. `getProject()` reads it, `applyEdit(edit)` makes
 * one undo step and returns the project or a Refusal, and `undo` and `redo` step
 * its history. A pointer is `{ point, metresPerPixel, isTouch }`.
 */
export const createPlanEditorStore = ({
  getProject,
  applyEdit,
  undo,
  redo,
  levelId,
  toolName = 'select',
}) =>
  createStore((set, get) => {
    let stroke = null;
    let pendingEdit = null;

    const getContext = (pointer = TYPED_INPUT_POINTER) => {
      const project = getProject();
      return {
        ...getEditorContext(project, get()),
        tolerances: getTolerances(pointer, project.unitSystem),
      };
    };

    const getTool = () => TOOLS[get().toolName];

    const trackStroke = (trackedStroke, pointer) =>
      getTool().track(get().toolState, trackedStroke, getContext(pointer));

    const commitProject = editedProject =>
      applyEdit(project => checkEdit(project, editedProject));

    const reportRefusal = result => {
      set({ refusal: isRefusal(result) ? result : null });
      return result;
    };

    /** A project that cannot be saved is still shown, so that the misfit is seen in red. */
    const createPreview = result => {
      const checked = result.project && checkEdit(getProject(), result.project);
      return {
        ...result,
        project: isRefusal(result.project) ? undefined : result.project,
        refusal: isRefusal(checked) ? checked : null,
      };
    };

    const previewStroke = (trackedStroke, pointer) => {
      const result = trackStroke(trackedStroke, pointer);
      if (!result.project && !result.overlay) {
        set({ preview: null });
        return;
      }
      const preview = createPreview(result);
      // A dragged element stays at its last possible position instead of jumping back.
      if (result.overlay?.highlight) {
        preview.project ??= get().preview?.project;
      }
      set({ preview: { ...preview, pointer } });
    };
    // With a leading call, moves that queue up behind a slow render would each be recomputed.
    const previewThrottled = throttle(previewStroke, PREVIEW_INTERVAL_MS, {
      leading: false,
    });

    const clearPreview = () => {
      previewThrottled.cancel();
      stroke = null;
      if (!pendingEdit) {
        set({ preview: null });
      }
    };

    const commitResult = result => {
      const outcome = result.project && commitProject(result.project);
      if (!isRefusal(outcome)) {
        const {
          state = get().toolState,
          selection = get().selection,
          draftWallIds = get().draftWallIds,
          focusBounds,
        } = result;
        const focus = focusBounds ? { bounds: focusBounds } : get().focus;
        set({ toolState: state, selection, draftWallIds, focus });
      }
      return outcome;
    };

    /** Leaving a panel saves what was typed in it. */
    const savePendingEdit = () => {
      const edit = pendingEdit;
      pendingEdit = null;
      clearPreview();
      if (edit && getContext().element) {
        reportRefusal(commitProject(edit(getContext())));
        set({ formVersion: get().formVersion + 1 });
      }
    };

    const resetTool = changes => {
      savePendingEdit();
      const tool = TOOLS[changes.toolName ?? get().toolName];
      set({ selection: null, toolState: tool.initialState, ...changes });
    };

    const runEdit = edit => reportRefusal(commitProject(edit(getContext())));

    return {
      levelId: levelId ?? getProject().levels[0].id,
      toolName,
      toolState: TOOLS[toolName].initialState,
      selection: null,
      preview: null,
      /** Why the last stroke or command changed nothing. */
      refusal: null,
      settings: DEFAULT_SETTINGS,
      draftWallIds: [],
      isFurnitureShown: false,
      /** The `{ bounds, isCentered? }` that the canvas should bring into view. */
      focus: null,
      /** Increases when the panel's form has to forget what was typed. */
      formVersion: 0,

      setTool: name => {
        // Left on after a veranda, open sides would silently leave the next walls out of the estimate.
        if (
          name !== get().toolName &&
          get().settings.wall.material === 'open'
        ) {
          get().updateSettings('wall', { material: 'default' });
        }
        resetTool({ toolName: name });
      },
      dismissRefusal: () => set({ refusal: null }),
      setToolState: toolState => set({ toolState }),
      setLevel: id => resetTool({ levelId: id }),
      /** Opens the level that differs from `previousProject`, so that an Undo is never out of sight. */
      showChangedLevel: previousProject => {
        const { project, level } = getContext();
        const isChanged = other => !previousProject.levels.includes(other);
        const changedLevel = project.levels.find(isChanged);
        if (changedLevel && !isChanged(level.source)) {
          resetTool({ levelId: changedLevel.id });
        }
      },
      setFurnitureShown: isFurnitureShown => resetTool({ isFurnitureShown }),
      showElement: ({ levelId: id, selection, bounds }) =>
        resetTool({
          levelId: id,
          toolName: 'select',
          selection,
          focus: { bounds, isCentered: true },
        }),
      select: selection => {
        savePendingEdit();
        set({ selection });
      },
      updateSettings: (name, changes) =>
        set(({ settings }) => ({
          settings: { ...settings, [name]: { ...settings[name], ...changes } },
        })),

      pressPointer: ({ point }) => {
        previewThrottled.cancel();
        stroke = { origin: point, point, isDrag: false };
        set({ refusal: null });
      },

      /** Returns true when the tool has no use for the drag, which should then pan. */
      dragPointer: pointer => {
        if (!stroke) {
          return false;
        }
        const draggedStroke = { ...stroke, point: pointer.point, isDrag: true };
        if (stroke.isDrag) {
          previewThrottled(draggedStroke, pointer);
          return false;
        }
        if (trackStroke(draggedStroke, pointer).isPan) {
          clearPreview();
          return true;
        }
        savePendingEdit();
        stroke = draggedStroke;
        previewStroke(stroke, pointer);
        return false;
      },

      releasePointer: pointer => {
        if (!stroke) {
          return;
        }
        const point = stroke.isDrag ? pointer.point : stroke.origin;
        const finishedStroke = { ...stroke, point };
        savePendingEdit();
        reportRefusal(commitResult(trackStroke(finishedStroke, pointer)));
      },

      cancelPointer: clearPreview,

      hoverPointer: pointer => {
        const { point } = pointer;
        if (!stroke && !pendingEdit) {
          previewThrottled({ origin: point, point, isHover: true }, pointer);
        }
      },

      /** Gives typed `input` to the tool. Returns the project or a Refusal. */
      submitToTool: input => {
        clearPreview();
        return commitResult(
          getTool().submit(get().toolState, input, getContext()),
        );
      },

      /** Cancels the first that is active of: the stroke, the selection with its typed values, the tool's phase, the tool. */
      escape: () => {
        if (stroke) {
          clearPreview();
          return;
        }
        const isToolIdle = get().toolState.phase === 'idle';
        pendingEdit = null;
        resetTool(
          isToolIdle && !getContext().selection ? { toolName: 'select' } : {},
        );
      },

      /** Applies `edit(context)` and returns the project, or a Refusal for the caller to show. */
      submitEdit: edit => commitProject(edit(getContext())),

      /** Like `submitEdit`, but a Refusal is also reported. */
      runEdit,

      /** Previews the `edit(context)` that a panel's typed values would make, or none for null. */
      setPendingEdit: edit => {
        if (edit || pendingEdit) {
          previewThrottled.cancel();
          pendingEdit = edit;
          set({
            preview: edit && createPreview({ project: edit(getContext()) }),
          });
        }
      },
      savePendingEdit,

      deleteSelection: () => {
        pendingEdit = null;
        clearPreview();
        const { selection } = getContext();
        if (
          selection &&
          !isRefusal(runEdit(context => deleteElement(context, selection)))
        ) {
          set({ selection: null });
        }
      },

      undo: () => {
        savePendingEdit();
        undo();
      },

      redo: () => {
        savePendingEdit();
        redo();
      },

      nudgeSelection: vector => {
        savePendingEdit();
        runEdit(context => moveElement(context, context.selection, vector));
      },
    };
  });
