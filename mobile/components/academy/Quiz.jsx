import { useTranslation } from 'react-i18next';

import { useCourse } from '../../hooks/useAcademy';
import { useQuiz } from '../../hooks/useQuiz';
import { Hero, QueryView, Screen } from '../common';
import { useDiscardGuard } from '../navigation';
import Missing from './Missing';
import QuizQuestion from './QuizQuestion';
import QuizResult from './QuizResult';

const Sitting = ({ course }) => {
  const quiz = useQuiz(course);
  useDiscardGuard(!quiz.result && Object.keys(quiz.answers).length > 0);
  const Phase = quiz.result ? QuizResult : QuizQuestion;
  return <Phase course={course} quiz={quiz} />;
};

const Quiz = ({ id }) => {
  const { t } = useTranslation('academy');
  const query = useCourse(id);
  if (query.data?.owned) return <Sitting course={query.data} />;
  return (
    <Screen header={<Hero back title={t('quiz.title')} />}>
      <QueryView query={query}>{() => <Missing />}</QueryView>
    </Screen>
  );
};

export default Quiz;
