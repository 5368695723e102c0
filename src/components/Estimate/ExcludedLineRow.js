import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import {
  adoptLine,
  discardLine,
  restoreLine,
} from '../../domain/estimate/index.js';
import { useRunEdit } from '../../hooks/useSubmitEdit.js';
import { AppText, Badge, Chip } from '../Common/index.js';
import { formatCalculation, lineStyles } from './LineRow.js';
import Wrap from './Wrap.js';

const EDITS = { restore: restoreLine, adopt: adoptLine, discard: discardLine };

const listActionNames = ({ status, isCustom }) => {
  if (status === 'orphaned') {
    return ['adopt', 'discard'];
  }
  return isCustom ? ['restore', 'discard'] : ['restore'];
};

/** A line that is kept outside the totals: deleted, or edited and then left behind by the plan. */
const ExcludedLineRow = ({ line }) => {
  const { t } = useTranslation();
  const runEdit = useRunEdit();
  const { id, description, source } = line;
  return (
    <View style={lineStyles.row}>
      <AppText variant="label" color="textSecondary">
        {description}
      </AppText>
      <Wrap>
        <AppText color="textHint">{formatCalculation(line)}</AppText>
        <Badge
          tone={source.status === 'orphaned' ? 'warning' : 'neutral'}
          label={t(`estimate:badges.${source.status}`)}
        />
      </Wrap>
      <Wrap>
        {listActionNames(source).map(name => {
          const action = t(`estimate:line.${name}`);
          return (
            <Chip
              key={name}
              label={action}
              aria-label={t('estimate:line.actionLabel', {
                action,
                description,
              })}
              onPress={() =>
                runEdit(project => EDITS[name](project, id, description))
              }
            />
          );
        })}
      </Wrap>
    </View>
  );
};

export default ExcludedLineRow;
