import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenRecord } from '../../hooks/useOpenRecord';
import { ListDetail, Notice } from '../common';
import SkuDetail from '../sku/SkuDetail';
import SkuList from './SkuList';

const Portfolio = () => {
  const { t } = useTranslation('portfolio');
  const { openId, open, close } = useOpenRecord('sku', '/sku/[id]');
  const handleOpen = useCallback(({ id }) => open(id), [open]);

  return (
    <ListDetail
      list={<SkuList openId={openId} onOpen={handleOpen} />}
      detail={openId ? <SkuDetail key={openId} id={openId} /> : null}
      placeholder={
        <Notice icon="package-variant" title={t('pick.title')} message={t('pick.message')} />
      }
      onClose={close}
    />
  );
};

export default Portfolio;
