import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useLesson } from '../../hooks/useAcademy';
import { space } from '../../styles';
import ArticleChip from '../articles/ArticleChip';
import { articleName } from '../articles/articleName';
import { Hero, QueryView, Screen } from '../common';
import { Button, Card, Row, Text } from '../ui';
import LessonText from './LessonText';
import Missing from './Missing';

// A lesson opened from a quiz's result goes back to that screen for a new sitting, so that the old
// result is not left underneath.
const startQuiz = (courseId) => router.dismissTo(`/quiz/${courseId}?sitting=${randomUUID()}`);

const Lesson = ({ id }) => {
  const { t } = useTranslation('academy');
  const query = useLesson(id);
  const { course, lesson } = query.data ?? {};
  const next = course?.lessons[lesson.order];
  const header = (
    <Hero
      back
      title={lesson?.title ?? t('common:tabs.academy')}
      subtitle={lesson && t('lesson.position', { order: lesson.order, total: course.lessonCount })}
    />
  );
  return (
    <Screen header={header}>
      <QueryView query={query} isEmpty={(found) => !found} empty={<Missing />}>
        {() => (
          <>
            <Card>
              <LessonText markdown={lesson.bodyMarkdown} />
            </Card>
            <Card icon="scale-balance" title={t('lesson.sources')}>
              <Row wrap gap={null} style={{ columnGap: space.sm }}>
                {lesson.articles.map((ref) => (
                  <ArticleChip key={ref} article={ref} label={articleName(t, ref)} />
                ))}
              </Row>
            </Card>
            <Button
              title={t(next ? 'lesson.next' : 'quiz.start')}
              onPress={() => (next ? router.replace(`/lessons/${next.id}`) : startQuiz(course.id))}
            />
            <Text variant="caption" color="secondary">
              {t('disclaimer')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default Lesson;
