import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useWide } from '../../hooks/useLayout';
import { ListDetail, Notice } from '../common';
import CourseDetail from './CourseDetail';
import CourseList from './CourseList';

const Academy = () => {
  const { t } = useTranslation('academy');
  const { course: openId } = useLocalSearchParams();
  const navigation = useNavigation();
  const wide = useWide();

  const handleOpen = (id) =>
    wide ? navigation.setParams({ course: id }) : router.push(`/courses/${id}`);
  const handleClose = useCallback(() => navigation.setParams({ course: undefined }), [navigation]);

  return (
    <ListDetail
      list={<CourseList openId={openId} onOpen={handleOpen} />}
      detail={openId ? <CourseDetail key={openId} id={openId} /> : null}
      placeholder={
        <Notice icon="school-outline" title={t('pick.title')} message={t('pick.message')} />
      }
      onClose={handleClose}
    />
  );
};

export default Academy;
