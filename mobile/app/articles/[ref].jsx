import { useLocalSearchParams } from 'expo-router';

import Article from '../../components/articles/Article';

const ArticleRoute = () => <Article citation={useLocalSearchParams().ref} />;

export default ArticleRoute;
