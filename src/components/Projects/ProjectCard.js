import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, radii, sizes, spacing } from '../../constants/theme.js';
import { useFormatter } from '../../hooks/useFormatter.js';
import { useIsNarrow } from '../../hooks/useIsNarrow.js';
import SyncBadge from '../Account/SyncBadge.js';
import AppText from '../Common/AppText.js';
import Badge from '../Common/Badge.js';
import Card from '../Common/Card.js';
import Icon from '../Common/Icon.js';
import IconButton from '../Common/IconButton.js';
import Touchable from '../Common/Touchable.js';
import Thumbnail from '../Drawing/Thumbnail.js';

const ProjectCard = ({ row, onOpen, onShowMenu }) => {
  const { t } = useTranslation();
  const { summary } = row;
  const { formatArea, formatDateTime, formatMoney } = useFormatter(summary);
  const isNarrow = useIsNarrow();
  const typeName = summary.templateId
    ? t(`templates:${summary.templateId}.name`)
    : t(`projects:kinds.${summary.kind}`);

  return (
    <Card isFlush style={styles.card}>
      <Touchable onPress={() => onOpen(row)} style={styles.content}>
        <View style={[styles.picture, isNarrow && styles.narrowPicture]}>
          {summary.thumbnailJson ? (
            <Thumbnail drawing={JSON.parse(summary.thumbnailJson)} />
          ) : (
            <Icon
              name={
                summary.kind === 'quick' ? 'calculator-outline' : 'grid-outline'
              }
              size={sizes.iconLarge}
              color="brand"
            />
          )}
        </View>
        <View style={styles.details}>
          <View style={styles.besideMenu}>
            <AppText variant="subheading" numberOfLines={isNarrow ? 3 : 2}>
              {summary.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {summary.floorArea > 0
                ? `${typeName} · ${formatArea(summary.floorArea, 0)}`
                : typeName}
            </AppText>
          </View>
          <AppText variant="caption" color="textHint">
            {t('projects:edited', { date: formatDateTime(row.updatedAt) })}
          </AppText>
          {!summary.isNewerFormat && (
            <AppText
              adjustsFontSizeToFit
              variant="subheading"
              color="brand"
              numberOfLines={1}
            >
              {formatMoney(summary.grandTotal)}
            </AppText>
          )}
          <View style={styles.badges}>
            <SyncBadge row={row} />
            {summary.isReferencePriced && summary.grandTotal > 0 && (
              <Badge tone="warning" label={t('common:referencePrices')} />
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        label={t('projects:menu', { name: summary.name })}
        onPress={() => onShowMenu(row)}
        style={styles.menuButton}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  picture: {
    width: sizes.thumbnailWidth,
    minHeight: sizes.thumbnailHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: palette.brandTrack,
  },
  narrowPicture: { width: sizes.iconHero },
  details: { flex: 1, gap: spacing.xxs },
  besideMenu: { paddingRight: spacing.xl },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xxs,
  },
  menuButton: { position: 'absolute', top: 0, right: 0 },
});

export default memo(ProjectCard);
