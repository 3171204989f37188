import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { reloadAcademy, useCertificates, useCourses, useProgress } from '../../hooks/useAcademy';
import { useOffer } from '../../hooks/usePurchases';
import { Hero, LastSynced, QueryView, Screen } from '../common';
import { Menu, MenuRow } from '../ui';
import CourseCard from './CourseCard';
import LevelProgress from './LevelProgress';
import RestoreButton from './RestoreButton';

const CourseList = ({ openId, onOpen }) => {
  const { t } = useTranslation('academy');
  const query = useCourses();
  const progress = useProgress().data;
  const earned = useCertificates().data?.length;
  const offer = useOffer().data;

  const header = (
    <Hero form="progress" title={t('common:tabs.academy')}>
      {progress && <LevelProgress onHero progress={progress} />}
    </Hero>
  );
  return (
    <Screen header={header} scrollHeader onRefresh={reloadAcademy}>
      <QueryView query={query}>
        {(courses) =>
          courses.map((course) => (
            <CourseCard
              key={course.id}
              course={course}
              price={offer?.prices[course.productId]}
              selected={course.id === openId}
              onPress={() => onOpen(course.id)}
            />
          ))
        }
      </QueryView>
      <Menu>
        <MenuRow
          icon="certificate-outline"
          tone="warning"
          title={t('certificates.title')}
          label={t('certificates.title')}
          subtitle={earned ? t('certificates.count', { count: earned }) : t('certificates.hint')}
          onPress={() => router.push('/certificates')}
        />
        <MenuRow
          icon="robot-outline"
          tone="violet"
          title={t('assistant.title')}
          label={t('assistant.title')}
          subtitle={t('assistant.hint')}
          onPress={() => router.push('/assistant')}
        />
      </Menu>
      <RestoreButton />
      <LastSynced query={query} />
    </Screen>
  );
};

export default CourseList;
