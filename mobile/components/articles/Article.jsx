import { refOf } from '@packaging-tracker/rules/articles';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useArticle } from '../../hooks/useArticle';
import { Hero, QueryView, Screen } from '../common';
import { Button, Segments } from '../ui';
import { articleName } from './articleName';
import OfficialText from './OfficialText';
import Summary, { Passage } from './Summary';
import { useScrollToCited } from './useScrollToCited';

const VERSIONS = ['official', 'summary'];

/** `citedPassage` is a place in the summary, and `citedLine` one in the official text. */
const Article = ({ citation, citedPassage, citedLine }) => {
  const { t } = useTranslation('articles');
  const ref = refOf(citation);
  const query = useArticle(citation);
  const [version, setVersion] = useState('official');
  const { scrollRef, cited } = useScrollToCited();
  const options = VERSIONS.map((value) => ({ value, label: t(value) }));

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Hero back title={ref && articleName(t, ref)} subtitle={t('regulation')} />}
    >
      <QueryView query={query}>
        {(article) => (
          <>
            {article.official && article.summary && (
              <Segments options={options} value={version} onChange={setVersion} />
            )}
            {article.official && version === 'official' ? (
              <>
                {article.summary?.passages[citedPassage] && (
                  <Passage
                    selected
                    passage={article.summary.passages[citedPassage]}
                    subtitle={t('summaryTitle')}
                  />
                )}
                <OfficialText article={article} citedLine={citedLine} cited={cited} />
              </>
            ) : (
              <Summary summary={article.summary} citedPassage={citedPassage} cited={cited} />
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
