import { useTranslation } from 'react-i18next';

import { useOpenRecord } from '../../hooks/useOpenRecord';
import { ListDetail, Notice } from '../common';
import CourseDetail from './CourseDetail';
import CourseList from './CourseList';

const Academy = () => {
  const { t } = useTranslation('academy');
  const { openId, open, close } = useOpenRecord('course', '/courses/[id]');

  return (
    <ListDetail
      list={<CourseList openId={openId} onOpen={open} />}
      detail={openId ? <CourseDetail key={openId} id={openId} /> : null}
      placeholder={
        <Notice icon="school-outline" title={t('pick.title')} message={t('pick.message')} />
      }
      onClose={close}
    />
  );
};

export default Academy;
