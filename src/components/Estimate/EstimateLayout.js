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
  // `children` keep their position in the tree, so that rotating a phone does not close their sheets.
  return (
    <>
      <View style={styles.columns}>
        {isWide && (
          <View style={styles.side}>
            <ScreenScroll>
              {overview}
              <Button {...action} />
            </ScreenScroll>
          </View>
        )}
        <View style={styles.main}>
          <ScreenScroll>
            {input}
            {!isWide && overview}
            {children}
          </ScreenScroll>
        </View>
      </View>
      {!isWide && <TotalBar action={action} />}
    </>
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
