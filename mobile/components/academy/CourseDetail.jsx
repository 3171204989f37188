import { useTranslation } from 'react-i18next';

import { reloadAcademy, useCourse } from '../../hooks/useAcademy';
import { Hero, QueryView, Screen } from '../common';
import { Text } from '../ui';
import BuyCard from './BuyCard';
import Missing from './Missing';
import Syllabus from './Syllabus';

const CourseDetail = ({ id }) => {
  const { t } = useTranslation('academy');
  const query = useCourse(id);
  return (
    <Screen
      header={<Hero back title={query.data?.title ?? t('common:tabs.academy')} />}
      onRefresh={reloadAcademy}
    >
      <QueryView query={query} isEmpty={(course) => !course} empty={<Missing />}>
        {(course) => (
          <>
            <Text variant="lead">{course.summary}</Text>
            {course.owned ? <Syllabus course={course} /> : <BuyCard course={course} />}
            <Text variant="caption" color="secondary">
              {t('disclaimer')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default CourseDetail;
