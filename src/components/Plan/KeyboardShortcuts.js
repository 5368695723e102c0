import { useCallback } from 'react';
import { BackHandler } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';

import { useEditorActions, useEditorContext } from './usePlanEditor.js';

/** Android's back key closes the selection panel before it leaves the screen. Browsers have KeyboardShortcuts.web.js. */
const KeyboardShortcuts = () => {
  const hasSelection = useEditorContext().selection !== null;
  const { select } = useEditorActions();

  useFocusEffect(
    useCallback(() => {
      if (!hasSelection) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          select(null);
          return true;
        },
      );
      return () => subscription.remove();
    }, [hasSelection, select]),
  );

  return null;
};

export default KeyboardShortcuts;
