import { useTranslation } from 'react-i18next';

import { Banner } from '../Common/index.js';

const ProblemBanners = ({ problems }) => {
  const { t } = useTranslation();
  return problems.map(({ id, name, reason }) => (
    <Banner
      key={`${id} ${reason}`}
      message={t(`account:problems.${reason}`, { name })}
    />
  ));
};

export default ProblemBanners;
