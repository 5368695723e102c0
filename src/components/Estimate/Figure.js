import { StyleSheet } from 'react-native';

import { AppText } from '../Common/index.js';

/** An amount or a quantity at the end of its row, with digits that line up down the column. */
const Figure = ({ variant = 'strong', ...textProps }) => (
  <AppText
    variant={variant}
    align="right"
    style={styles.figure}
    {...textProps}
  />
);

const styles = StyleSheet.create({
  figure: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});

export default Figure;
