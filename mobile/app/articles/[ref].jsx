import { useLocalSearchParams } from 'expo-router';

import Article from '../../components/articles/Article';

const ArticleRoute = () => {
  const { ref, passage, line } = useLocalSearchParams();
  return <Article citation={ref} citedPassage={Number(passage)} citedLine={Number(line)} />;
};

export default ArticleRoute;
