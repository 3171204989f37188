import { refOf } from '@packaging-tracker/rules/articles';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useArticle } from '../../hooks/useArticle';
import { Hero, QueryView, Screen } from '../common';
import { Button, Segments } from '../ui';
import { articleName } from './articleName';
import OfficialText from './OfficialText';
import Summary from './Summary';

const VERSIONS = ['official', 'summary'];

const Article = ({ citation }) => {
  const { t } = useTranslation('articles');
  const ref = refOf(citation);
  const query = useArticle(citation);
  const [version, setVersion] = useState('official');
  const options = VERSIONS.map((value) => ({ value, label: t(value) }));

  return (
    <Screen header={<Hero back title={ref && articleName(t, ref)} subtitle={t('regulation')} />}>
      <QueryView query={query}>
        {(article) => (
          <>
            {article.official && article.summary && (
              <Segments options={options} value={version} onChange={setVersion} />
            )}
            {article.official && version === 'official' ? (
              <OfficialText article={article} />
            ) : (
              <Summary summary={article.summary} />
            )}
            <Button
              role="link"
              variant="secondary"
              icon="open-in-new"
              title={t('eurLex')}
              onPress={() => openURL(article.url)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
};

export default Article;
