import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import DocumentsTab from '../documents/DocumentsTab';
import HistoryTab from '../history/HistoryTab';
import PhotosTab from '../photos/PhotosTab';
import { Column, Segments } from '../ui';

/** In the order shown. Each takes `useSku`'s `query`, and a `sku` that may be only the list's row. */
const TABS = { documents: DocumentsTab, photos: PhotosTab, history: HistoryTab };
const NAMES = Object.keys(TABS);

// A minimum height, so that the page doesn't jump when a shorter tab is chosen.
const SHARE_OF_WINDOW = 0.75;

const SkuTabs = ({ sku, query, chosen, onChoose }) => {
  const { t } = useTranslation('portfolio');
  const { height } = useWindowDimensions();
  const name = NAMES.includes(chosen) ? chosen : NAMES[0];
  const Tab = TABS[name];

  return (
    <Column gap="lg" style={query.data && { minHeight: height * SHARE_OF_WINDOW }}>
      <Segments
        options={NAMES.map((value) => ({ value, label: t(`sku.tabs.${value}`) }))}
        value={name}
        onChange={onChoose}
      />
      <Tab sku={sku} query={query} />
    </Column>
  );
};

export default SkuTabs;
