import { useTranslation } from 'react-i18next';

import { space } from '../../styles';
import { Hero, Screen } from '../common';
import { pageColumn } from '../common/usePageScroll';
import { Column, IconButton } from '../ui';
import FileContent from './FileContent';
import { WayOut } from './OpenElsewhere';

/**
 * A file under a header with Share. `banner` stays in sight above it; children replace it.
 * `onShare` gets share or openElsewhere.
 */
const Viewer = ({ file, title, subtitle, banner, onShare, children }) => {
  const { t } = useTranslation('viewer');
  const share = onShare && (
    <IconButton
      variant="hero"
      icon="share-variant"
      label={t('share')}
      onPress={() => onShare('share')}
    />
  );
  return (
    <Screen
      scroll={Boolean(children)}
      header={<Hero back title={title ?? t('title')} subtitle={subtitle} right={share} />}
    >
      {children ?? (
        <>
          {banner ? (
            <Column gap="sm" style={[pageColumn, { paddingVertical: space.sm }]}>
              {banner}
            </Column>
          ) : null}
          <WayOut value={onShare}>
            <FileContent key={file.fileKey} file={file} title={title} />
          </WayOut>
        </>
      )}
    </Screen>
  );
};

export default Viewer;
