import { useTranslation } from 'react-i18next';

import { useSignOut, useUser } from '../../hooks/useAccount';
import { useWorkspace, useWorkspaces } from '../../hooks/useWorkspace';
import { chooseWorkspace } from '../../services/session';
import { Hero, Notice, QueryView, Screen } from '../common';
import { Button, ChoiceCard } from '../ui';

const WorkspacePicker = ({ back = false, onChosen }) => {
  const { t } = useTranslation('account');
  const query = useWorkspaces();
  const active = useWorkspace();
  const user = useUser();
  const signOut = useSignOut();

  const handleChoose = (id) => {
    onChosen?.();
    chooseWorkspace(id);
  };

  const none = (
    <Notice icon="domain" title={t('noWorkspace.title')} message={t('noWorkspace.message')}>
      <Button
        title={t('noWorkspace.check')}
        busy={query.isFetching}
        onPress={() => query.refetch()}
      />
    </Notice>
  );
  const title = query.data?.length ? t('picker.title') : t('common:appName');

  return (
    <Screen
      header={<Hero back={back} title={title} subtitle={user?.email} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} empty={none}>
        {(workspaces) =>
          workspaces.map(({ id, name, role, skuCount }) => (
            <ChoiceCard
              key={id}
              title={name}
              subtitle={t('picker.detail', { role: t(`common:roles.${role}`), count: skuCount })}
              selected={id === active?.id}
              onPress={() => handleChoose(id)}
            />
          ))
        }
      </QueryView>
      {!back && (
        <Button variant="quiet" icon="logout" title={t('signOut.action')} onPress={signOut} />
      )}
    </Screen>
  );
};

export default WorkspacePicker;
