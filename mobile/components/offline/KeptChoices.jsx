import { useTranslation } from 'react-i18next';

import { useChoices, useKeepOffline } from '../../hooks/useOffline';
import { choiceKey } from '../../services/offline/choices';
import { activeFilters } from '../../services/portfolio/search';
import { useFilterLabel } from '../portfolio/useFilterLabel';
import { IconButton, Menu, MenuRow, SwitchRow } from '../ui';

const WORKSPACE = { type: 'workspace' };

const KeptChoices = () => {
  const { t } = useTranslation('offline');
  const filterLabel = useFilterLabel();
  const choices = useChoices();
  const { keep, stop, sizing } = useKeepOffline();

  const nameOf = ({ filter, ids }) =>
    ids
      ? t('storage.picked', { count: ids.length })
      : activeFilters(filter)
          .map(({ group, value }) => filterLabel(group, value))
          .join(' · ');

  return (
    <Menu>
      <SwitchRow
        icon="cloud-download-outline"
        tone="info"
        title={t('storage.workspace')}
        subtitle={t('storage.workspaceAbout')}
        value={choices.some(({ type }) => type === 'workspace')}
        disabled={sizing}
        onChange={(on) => (on ? keep(WORKSPACE) : stop(WORKSPACE))}
      />
      {choices
        .filter(({ type }) => type !== 'workspace')
        .map((choice) => (
          <MenuRow
            key={choiceKey(choice)}
            icon={choice.ids ? 'package-variant-closed' : 'tune-variant'}
            tone="neutral"
            title={nameOf(choice)}
            right={
              <IconButton
                icon="close"
                label={t('storage.stop', { name: nameOf(choice) })}
                onPress={() => stop(choice)}
              />
            }
          />
        ))}
    </Menu>
  );
};

export default KeptChoices;
