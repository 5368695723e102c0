import { Linking } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useAppContext.js';
import { useToast } from '../../hooks/useToast.js';
import {
  getStaticPagePath,
  STATIC_PAGE_NAMES,
} from '../../services/api/protocol.js';
import { Icon, ListRow, RowGroup } from '../Common/index.js';

const PAGE_ICONS = {
  privacy: 'shield-checkmark-outline',
  'delete-account': 'help-circle-outline',
};

const PageLinks = () => {
  const { t, i18n } = useTranslation();
  const { backend } = useServices();
  const { showError } = useToast();

  const openPage = pageName =>
    Linking.openURL(
      backend.serverUrl + getStaticPagePath(pageName, i18n.language),
    ).catch(showError);

  return (
    <RowGroup title={t('account:pages.title')}>
      {STATIC_PAGE_NAMES.map(pageName => (
        <ListRow
          key={pageName}
          icon={PAGE_ICONS[pageName]}
          title={t(`account:pages.${pageName}`)}
          trailing={<Icon name="open-outline" color="textHint" />}
          onPress={() => openPage(pageName)}
        />
      ))}
    </RowGroup>
  );
};

export default PageLinks;
