import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { maxFontScales, spacing } from '../../constants/theme.js';
import { useEstimate } from '../../hooks/useEstimate.js';
import {
  AppText,
  Card,
  FontScaleLimit,
  Icon,
  Touchable,
} from '../Common/index.js';

const ICONS_BY_ROUTE_NAME = {
  Materials: 'cart-outline',
  PriceList: 'pricetags-outline',
  Calibration: 'options-outline',
  BuildingMethod: 'construct-outline',
};

const ToolLinks = () => {
  const { project, t } = useEstimate();
  const navigation = useNavigation();
  return (
    <FontScaleLimit max={maxFontScales.caption}>
      <Card isFlush style={styles.row}>
        {Object.entries(ICONS_BY_ROUTE_NAME).map(([routeName, icon]) => (
          <Touchable
            key={routeName}
            onPress={() =>
              navigation.navigate(routeName, { projectId: project.id })
            }
            style={styles.link}
          >
            <Icon name={icon} color="brand" />
            <AppText variant="badge" color="textLabel" align="center">
              {t(`estimate:links.${routeName}`)}
            </AppText>
          </Touchable>
        ))}
      </Card>
    </FontScaleLimit>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  link: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.md,
  },
});

export default ToolLinks;
