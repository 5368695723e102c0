import { useEffect, useState } from 'react';
import {
  ActivityIndicator,
  FlatList,
  Image,
  StyleSheet,
  View,
} from 'react-native';
import { useTranslation } from 'react-i18next';

import { palette, sizes, spacing } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import {
  AppText,
  Button,
  Card,
  Icon,
  PinnedBar,
  Touchable,
  useContentColumnProps,
} from '../Common/index.js';

const THUMBNAIL_SIDE = 480;

const PageOption = ({ pdf, pageIndex, width, onChoose }) => {
  const { t } = useTranslation();
  const [thumbnail, setThumbnail] = useState(null);

  useEffect(() => {
    pdf.renderPage(pageIndex, THUMBNAIL_SIDE).then(
      uri => setThumbnail({ uri }),
      error => setThumbnail({ error }),
    );
  }, [pdf, pageIndex]);

  return (
    <Touchable
      onPress={() => onChoose(pageIndex)}
      style={[styles.option, { width }]}
    >
      <Card isFlush>
        <View aria-hidden style={styles.picture}>
          {!thumbnail && <ActivityIndicator color={palette.brand} />}
          {thumbnail?.uri && (
            <Image
              source={thumbnail}
              resizeMode="contain"
              style={styles.image}
            />
          )}
          {thumbnail?.error && (
            <Icon
              name="alert-circle-outline"
              size={sizes.iconLarge}
              color="danger"
            />
          )}
        </View>
        <AppText variant="strong" align="center" style={styles.caption}>
          {t('planImport:pages.page', { number: pageIndex + 1 })}
        </AppText>
      </Card>
    </Touchable>
  );
};

const PagePicker = ({ pdf, notice, onChoose, onCancel }) => {
  const { t } = useTranslation();
  const columnCount = useIsWide() ? 3 : 2;
  return (
    <>
      <FlatList
        key={columnCount}
        {...useContentColumnProps()}
        data={Array.from(
          { length: pdf.pageCount },
          (_, pageIndex) => pageIndex,
        )}
        keyExtractor={String}
        numColumns={columnCount}
        // The chosen page waits for every thumbnail that was requested before it.
        initialNumToRender={3}
        windowSize={2}
        columnWrapperStyle={styles.row}
        ListHeaderComponent={
          <View style={styles.header}>
            {notice}
            <AppText role="heading" aria-level={2} variant="heading">
              {t('planImport:pages.title')}
            </AppText>
          </View>
        }
        renderItem={({ item: pageIndex }) => (
          <PageOption
            pdf={pdf}
            pageIndex={pageIndex}
            width={`${100 / columnCount}%`}
            onChoose={onChoose}
          />
        )}
      />
      <PinnedBar>
        <Button
          variant="secondary"
          label={t('planImport:pages.otherFile')}
          onPress={onCancel}
        />
      </PinnedBar>
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { marginHorizontal: -spacing.md / 2 },
  option: { paddingHorizontal: spacing.md / 2 },
  picture: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: palette.border,
  },
  image: { flex: 1, alignSelf: 'stretch' },
  caption: { padding: spacing.sm },
});

export default PagePicker;
