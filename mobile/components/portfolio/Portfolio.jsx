import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useWide } from '../../hooks/useLayout';
import { ListDetail, Notice } from '../common';
import SkuDetail from '../sku/SkuDetail';
import SkuList from './SkuList';

const Portfolio = () => {
  const { t } = useTranslation('portfolio');
  const { sku: openId } = useLocalSearchParams();
  const navigation = useNavigation();
  const wide = useWide();

  const handleOpen = useCallback(
    ({ id }) => (wide ? navigation.setParams({ sku: id }) : router.push(`/sku/${id}`)),
    [wide, navigation],
  );
  const handleClose = useCallback(() => navigation.setParams({ sku: undefined }), [navigation]);

  return (
    <ListDetail
      list={<SkuList openId={openId} onOpen={handleOpen} />}
      detail={openId ? <SkuDetail key={openId} id={openId} /> : null}
      placeholder={
        <Notice icon="package-variant" title={t('pick.title')} message={t('pick.message')} />
      }
      onClose={handleClose}
    />
  );
};

export default Portfolio;
