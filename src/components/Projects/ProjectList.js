import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import AppText from '../Common/AppText.js';
import SearchBar from '../Common/SearchBar.js';
import ProjectCard from './ProjectCard.js';
import { searchProjectRows } from './searchProjectRows.js';

const MIN_SEARCHABLE_ROW_COUNT = 8;
const FLOATING_BUTTON_CLEARANCE = sizes.floatingButton + spacing.xxxl;

const ProjectList = ({ rows, onOpen, onShowMenu }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const columnCount = useIsWide() ? 2 : 1;
  const [query, setQuery] = useState('');
  const isSearchShown = rows.length >= MIN_SEARCHABLE_ROW_COUNT || query !== '';

  return (
    <FlatList
      key={columnCount}
      numColumns={columnCount}
      data={searchProjectRows(rows, query)}
      keyExtractor={row => row.id}
      initialNumToRender={6}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item: row }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <ProjectCard row={row} onOpen={onOpen} onShowMenu={onShowMenu} />
        </View>
      )}
      ListHeaderComponent={
        isSearchShown ? (
          <View style={styles.cell}>
            <SearchBar
              label={t('projects:search')}
              value={query}
              onChange={setQuery}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <AppText color="textSecondary" align="center" style={styles.noMatch}>
          {t('projects:noMatch')}
        </AppText>
      }
      contentContainerStyle={[
        styles.content,
        { paddingBottom: FLOATING_BUTTON_CLEARANCE + insets.bottom },
      ]}
    />
  );
};

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.wideContentWidth,
    alignSelf: 'center',
    padding: spacing.lg - CELL_PADDING,
  },
  cell: { padding: CELL_PADDING },
  noMatch: { padding: spacing.xxl },
});

export default ProjectList;
