import { useLocalSearchParams } from 'expo-router';

import RequestDetail from '../../components/requests/RequestDetail';

const Request = () => {
  const { id } = useLocalSearchParams();
  return <RequestDetail key={id} id={id} />;
};

export default Request;
