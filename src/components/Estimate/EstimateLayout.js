import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { Button, ScreenScroll } from '../Common/index.js';
import TotalBar from './TotalBar.js';

/**
 * One column above a pinned total and `action`; on wide screens, `overview` and
 * `action` stay in view beside `input` and `children`.
 */
const EstimateLayout = ({ input, overview, action, children }) => {
  const isWide = useIsWide();
  if (!isWide) {
    return (
      <>
        <ScreenScroll>
          {input}
          {overview}
          {children}
        </ScreenScroll>
        <TotalBar action={action} />
      </>
    );
  }
  return (
    <View style={styles.columns}>
      <View style={styles.side}>
        <ScreenScroll>
          {overview}
          <Button {...action} />
        </ScreenScroll>
      </View>
      <View style={styles.main}>
        <ScreenScroll>
          {input}
          {children}
        </ScreenScroll>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.wideContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  side: { width: sizes.dialogWidth, marginRight: -spacing.sm },
  main: { flex: 1 },
});

export default EstimateLayout;
