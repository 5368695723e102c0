import { StyleSheet } from 'react-native';

import AppText from './AppText.js';

const SectionTitle = ({ children }) => (
  <AppText
    role="heading"
    aria-level={2}
    variant="captionStrong"
    color="textSecondary"
    style={styles.title}
  >
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  title: { textTransform: 'uppercase' },
});

export default SectionTitle;
