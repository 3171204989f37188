import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../ui';

const LOOKS = {
  issued: { tone: 'success', icon: 'file-check-outline' },
  draft: { tone: 'info', icon: 'file-edit-outline' },
  missing: { tone: 'neutral', icon: 'file-question-outline' },
  expired: { tone: 'danger', icon: 'file-clock-outline' },
};

const DocChip = ({ state }) => {
  const { t } = useTranslation('portfolio');
  return <Chip label={t(`doc.${state}`)} {...LOOKS[state]} />;
};

export default memo(DocChip);
