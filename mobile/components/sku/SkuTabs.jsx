import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DocumentsTab from '../documents/DocumentsTab';
import HistoryTab from '../history/HistoryTab';
import PhotosTab from '../photos/PhotosTab';
import { Column, Segments } from '../ui';

/** In the order shown. Each is a component that takes `{ sku }`. */
const TABS = { documents: DocumentsTab, photos: PhotosTab, history: HistoryTab };

const SkuTabs = ({ sku, initialTab }) => {
  const { t } = useTranslation('portfolio');
  const names = Object.keys(TABS);
  const [name, setName] = useState(names.includes(initialTab) ? initialTab : names[0]);
  const Tab = TABS[name];

  return (
    <Column gap="lg">
      <Segments
        options={names.map((value) => ({ value, label: t(`sku.tabs.${value}`) }))}
        value={name}
        onChange={setName}
      />
      <Tab sku={sku} />
    </Column>
  );
};

export default SkuTabs;
