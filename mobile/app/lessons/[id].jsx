import { useLocalSearchParams } from 'expo-router';

import Lesson from '../../components/academy/Lesson';

const LessonRoute = () => {
  const { id } = useLocalSearchParams();
  return <Lesson key={id} id={id} />;
};

export default LessonRoute;
