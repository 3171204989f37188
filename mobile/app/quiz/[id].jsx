import { useLocalSearchParams } from 'expo-router';

import Quiz from '../../components/academy/Quiz';

const QuizRoute = () => {
  const { id } = useLocalSearchParams();
  return <Quiz key={id} id={id} />;
};

export default QuizRoute;
