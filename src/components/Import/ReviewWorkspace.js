import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  REVIEW_UNDERLAY_OPACITY,
  reviewStyles,
} from '../../constants/importTheme.js';
import {
  maxFontScales,
  palette,
  sizes,
  spacing,
} from '../../constants/theme.js';
import { TOOL_NAMES } from '../../domain/plan/tools/index.js';
import { findDraftProblem } from '../../domain/planImport/draft.js';
import { findDraftWarning } from '../../domain/planImport/findDraftWarning.js';
import { startNaming } from '../../domain/planImport/nameRooms.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useProject } from '../../hooks/useProject.js';
import { useToast } from '../../hooks/useToast.js';
import { AppText, Banner, Button, FontScaleLimit } from '../Common/index.js';
import PlanWorkspace from '../Plan/PlanWorkspace.js';
import { useEditorActions, useEditorContext } from '../Plan/usePlanEditor.js';
import { ReviewGuidePanel } from './ReviewGuide.js';
import ReviewTopBar from './ReviewTopBar.js';
import { usePlanImport } from './usePlanImport.js';

// A stair's steps depend on the wall height, which a later step asks for.
const REVIEW_TOOL_NAMES = TOOL_NAMES.filter(name => name !== 'stair');

/** The overall size, by which a wrong scale or a tilted photo is noticed, and the way on. */
const ReviewSummary = ({ style }) => {
  const { t } = useTranslation();
  const project = useProject();
  const { formatArea, formatLength } = useFormatter();
  const { showError } = useToast();
  const { updateJob } = usePlanImport();
  const { level } = useEditorContext();
  const { savePendingEdit } = useEditorActions();
  const { bounds } = level;

  const finishReview = () => {
    savePendingEdit();
    const problem = findDraftProblem(level);
    if (problem) {
      showError(problem);
    } else {
      updateJob(job => startNaming(job, project));
    }
  };

  return (
    <View style={[styles.summary, style]}>
      <View style={styles.figures}>
        <AppText variant="caption" color="textSecondary">
          {t('planImport:review.sizeLabel')}
        </AppText>
        <AppText variant="subheading" testID="overall-size">
          {bounds
            ? `${formatLength(bounds.maxX - bounds.minX)} × ${formatLength(bounds.maxY - bounds.minY)}`
            : t('planImport:review.noWalls')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('planImport:review.rooms', { count: level.rooms.length })} ·{' '}
          {formatArea(level.floorArea, 0)}
        </AppText>
      </View>
      <Button label={t('common:actions.continue')} onPress={finishReview} />
    </View>
  );
};

const ReviewWorkspace = () => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { level, selection } = useEditorContext();
  const { job } = usePlanImport();
  // The first correction shows that the user has accepted the draft.
  const warning = !job.draft.isEdited && findDraftWarning(level);
  const isSummaryOnTop = useWindowDimensions().width > sizes.sheetWidth;
  // The selection sheet needs the height.
  const hasBottomBar = !isSummaryOnTop && !selection;

  return (
    <FontScaleLimit max={maxFontScales.bar}>
      <View style={styles.top}>
        <Banner message={t('planImport:review.banner')} style={styles.banner} />
        {isSummaryOnTop && <ReviewSummary style={styles.topSummary} />}
      </View>
      <PlanWorkspace
        toolNames={REVIEW_TOOL_NAMES}
        underlayOpacity={REVIEW_UNDERLAY_OPACITY}
        tracingPaints={reviewStyles}
        isAboveBar={hasBottomBar}
        topBar={
          <>
            <ReviewTopBar />
            {warning && (
              <Banner
                tone="danger"
                message={t(`planImport:review.warnings.${warning}`)}
                style={styles.warning}
              />
            )}
          </>
        }
        overview={<ReviewGuidePanel />}
      />
      {hasBottomBar && (
        <ReviewSummary
          style={[
            styles.bottomSummary,
            { paddingBottom: spacing.sm + insets.bottom },
          ]}
        />
      )}
    </FontScaleLimit>
  );
};

const styles = StyleSheet.create({
  top: { flexDirection: 'row' },
  banner: { flex: 1, borderRadius: 0 },
  warning: { maxWidth: sizes.sheetWidth, marginHorizontal: spacing.sm },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  topSummary: { width: sizes.sidePanelWidth, borderBottomWidth: sizes.border },
  bottomSummary: { paddingTop: spacing.sm, borderTopWidth: sizes.border },
  figures: { flex: 1 },
});

export default ReviewWorkspace;
