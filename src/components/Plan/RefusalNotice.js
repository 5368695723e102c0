import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { shadows, sizes, spacing } from '../../constants/theme.js';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import { Banner } from '../Common/index.js';
import { useEditorActions, useEditorState } from './usePlanEditor.js';

const DURATION_MS = 6000;

/** Says why the last edit changed nothing, until the next stroke. A toast would cover the totals and Undo. */
const RefusalNotice = () => {
  const describeError = useDescribeError();
  const refusal = useEditorState(state => state.refusal);
  const { dismissRefusal } = useEditorActions();
  const message = refusal && describeError(refusal);

  useEffect(() => {
    if (!refusal) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(dismissRefusal, DURATION_MS);
    return () => clearTimeout(timer);
  }, [refusal, message, dismissRefusal]);

  return (
    refusal && (
      <View style={styles.frame}>
        <Banner tone="danger" message={message} style={shadows.bar} />
      </View>
    )
  );
};

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: '100%',
    width: '100%',
    maxWidth: sizes.dialogWidth,
    alignSelf: 'center',
    padding: spacing.sm,
    pointerEvents: 'none',
  },
});

export default RefusalNotice;
