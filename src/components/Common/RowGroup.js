import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, sizes, spacing } from '../../constants/theme.js';
import Card from './Card.js';
import SectionTitle from './SectionTitle.js';

/** Rows in one card, with dividers between them. */
const RowGroup = ({ title, children }) => (
  <View style={styles.group}>
    {Boolean(title) && <SectionTitle>{title}</SectionTitle>}
    <Card isFlush>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  divided: { borderTopWidth: sizes.border, borderTopColor: palette.border },
});

export default RowGroup;
