import { useLocalSearchParams } from 'expo-router';

import CourseDetail from '../../components/academy/CourseDetail';
import { useMoveBesideList } from '../../hooks/useOpenRecord';

const CourseRoute = () => {
  const { id } = useLocalSearchParams();
  useMoveBesideList('course', '/academy');
  return <CourseDetail key={id} id={id} />;
};

export default CourseRoute;
