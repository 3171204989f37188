import { useLocalSearchParams } from 'expo-router';

import Quiz from '../../components/academy/Quiz';

const QuizRoute = () => {
  const { id, sitting } = useLocalSearchParams();
  return <Quiz key={`${id} ${sitting}`} id={id} />;
};

export default QuizRoute;
