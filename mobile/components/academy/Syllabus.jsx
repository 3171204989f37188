import { PASS_SCORE } from '@packaging-tracker/rules/academy/quiz';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCertificates } from '../../hooks/useAcademy';
import { Button, Menu, MenuRow } from '../ui';
import CertificateCard from './CertificateCard';

const DONE = { icon: 'check-circle', tone: 'success' };

/** An owned course: its lessons, its quiz and the way on. */
const Syllabus = ({ course }) => {
  const { t } = useTranslation('academy');
  const certificate = useCertificates().data?.find(({ courseId }) => courseId === course.id);
  const { lessons, passed, bestScore } = course;
  const unread = lessons.find((lesson) => !lesson.read);
  const openLesson = ({ id }) => router.push(`/lessons/${id}`);
  const openQuiz = () => router.push(`/quiz/${course.id}`);
  const next = unread
    ? {
        title: t(unread.order === 1 ? 'course.start' : 'course.continue'),
        onPress: () => openLesson(unread),
      }
    : { title: t('quiz.start'), onPress: openQuiz };

  return (
    <>
      <Menu>
        {lessons.map((lesson) => (
          <MenuRow
            key={lesson.id}
            {...(lesson.read ? DONE : { icon: 'book-open-variant', tone: 'neutral' })}
            title={lesson.title}
            subtitle={t(lesson.read ? 'lesson.numberRead' : 'lesson.number', {
              order: lesson.order,
            })}
            onPress={() => openLesson(lesson)}
          />
        ))}
        <MenuRow
          {...(passed ? DONE : { icon: 'help-circle-outline', tone: 'neutral' })}
          title={t('quiz.title')}
          subtitle={
            bestScore === null
              ? t('quiz.terms', { count: course.questionCount, score: PASS_SCORE })
              : t(passed ? 'course.passedWith' : 'quiz.best', { score: bestScore })
          }
          onPress={openQuiz}
        />
      </Menu>
      {!passed && <Button {...next} />}
      {certificate && <CertificateCard certificate={certificate} />}
    </>
  );
};

export default Syllabus;
