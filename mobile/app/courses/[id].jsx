import { useLocalSearchParams } from 'expo-router';

import CourseDetail from '../../components/academy/CourseDetail';

const CourseRoute = () => {
  const { id } = useLocalSearchParams();
  return <CourseDetail key={id} id={id} />;
};

export default CourseRoute;
