import { StyleSheet, View } from 'react-native';

import { maxFontScales, radii, spacing } from '../../constants/theme.js';
import { AppText, Card } from '../Common/index.js';
import IconDisc from './IconDisc.js';

/** The frame of each sign-in step. Its heading is short, so that the field and button stay above the keyboard. */
const SignInCard = ({ icon, title, message, children }) => (
  <Card style={styles.card}>
    <View style={styles.heading}>
      <IconDisc icon={icon} />
      <AppText
        role="heading"
        aria-level={2}
        variant="title"
        maxFontSizeMultiplier={maxFontScales.bar}
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
    <AppText color="textSecondary">{message}</AppText>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radii.xxl },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});

export default SignInCard;
