import { useEffect, useEffectEvent } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { scale } from '../../domain/geometry/point.js';
import { DIRECTIONS_BY_KEY } from './arrowKeys.js';
import { TYPED_INPUT_ID } from './Tools/InlineField.js';
import { ZOOM_FACTOR } from './Tools/ZoomButtons.js';
import { useEditorContext, useEditorStore } from './usePlanEditor.js';

const TOOL_NAMES_BY_KEY = {
  v: 'select',
  w: 'wall',
  r: 'room',
  d: 'door',
  n: 'window',
  s: 'stair',
  m: 'measure',
};

const NUDGE_METRES = 0.01;
const LONG_NUDGE_METRES = 0.1;
const PAN_PIXELS = 60;

const KeyboardShortcuts = ({ toolNames, controls, onFit }) => {
  const store = useEditorStore();
  const { selection } = useEditorContext();
  const isFocused = useIsFocused();

  const findCommand = (key, { shiftKey, ctrlKey, metaKey, altKey }) => {
    const actions = store.getState();
    const direction = DIRECTIONS_BY_KEY[key];
    if (ctrlKey || metaKey || altKey) {
      const commands = {
        z: shiftKey ? actions.redo : actions.undo,
        y: actions.redo,
      };
      return altKey ? undefined : commands[key];
    }
    if (direction && selection) {
      const distance = shiftKey ? LONG_NUDGE_METRES : NUDGE_METRES;
      return () => actions.nudgeSelection(scale(direction, distance));
    }
    if (direction) {
      return () => controls.moveBy(1, scale(direction, -PAN_PIXELS));
    }
    if (toolNames.includes(TOOL_NAMES_BY_KEY[key])) {
      return () => actions.setTool(TOOL_NAMES_BY_KEY[key]);
    }
    return {
      delete: actions.deleteSelection,
      backspace: actions.deleteSelection,
      f: onFit,
      '+': () => controls.moveBy(ZOOM_FACTOR),
      '=': () => controls.moveBy(ZOOM_FACTOR),
      '-': () => controls.moveBy(1 / ZOOM_FACTOR),
    }[key];
  };

  const handleKeyDown = useEffectEvent(event => {
    const { target } = event;
    const key = event.key?.toLowerCase();
    if (document.querySelector('[aria-modal="true"]')) {
      return;
    }
    const isInField = target.matches('input, select, textarea');
    if (key === 'escape') {
      if (isInField) {
        target.blur();
      }
      store.getState().escape();
      return;
    }
    // The length field keeps the focus between walls, and while it is empty Undo means the last wall.
    const isCommandInEmptyField =
      target.value === '' && (event.ctrlKey || event.metaKey);
    if (isInField && !isCommandInEmptyField) {
      return;
    }
    if (target.matches('[role="application"]') && key in DIRECTIONS_BY_KEY) {
      return;
    }
    const command = findCommand(key, event);
    if (command) {
      event.preventDefault();
      command();
    } else if (/^[\d.,]$/.test(key)) {
      document.getElementById(TYPED_INPUT_ID)?.focus();
    }
  });

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const listener = event => handleKeyDown(event);
    // A TextInput stops its key events from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [isFocused]);

  return null;
};

export default KeyboardShortcuts;
