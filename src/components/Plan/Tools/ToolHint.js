import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { spacing } from '../../../constants/theme.js';
import { getHintKey } from '../../../domain/plan/tools/getHintKey.js';
import { useDescribeError } from '../../../hooks/useDescribeError.js';
import { AppText, Chip } from '../../Common/index.js';
import {
  useEditorActions,
  useEditorContext,
  useEditorState,
} from '../usePlanEditor.js';

/** Says what to do next, or why the stroke under way would be refused. */
const ToolHint = () => {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const { level } = useEditorContext();
  const { escape } = useEditorActions();
  const hintKey = useEditorState(({ toolName, toolState }) =>
    getHintKey(toolName, toolState, level),
  );
  const refusalText = useEditorState(
    ({ preview }) =>
      preview?.pointer && preview.refusal && describeError(preview.refusal),
  );
  const isChainOpen = useEditorState(
    state => state.toolState.phase === 'drawing',
  );

  return (
    <View style={styles.row}>
      <AppText
        aria-live="polite"
        variant={refusalText ? 'captionStrong' : 'caption'}
        color={refusalText ? 'danger' : 'textSecondary'}
        align={isChainOpen ? 'left' : 'center'}
        style={styles.text}
      >
        {refusalText || t(hintKey)}
      </AppText>
      {isChainOpen && (
        <Chip label={t('common:actions.done')} onPress={escape} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});

export default ToolHint;
