import { router } from 'expo-router';

import { routeFor } from '../../utils/targets';
import { Menu, MenuRow } from '../ui';

const ICONS = {
  'doc-not-issued': 'file-document-edit-outline',
  'doc-lapsing': 'timer-sand',
  'not-graded': 'help-circle-outline',
};

const Advisories = ({ advisories }) =>
  advisories.length > 0 && (
    <Menu>
      {advisories.map(({ id, label }) => (
        <MenuRow
          key={id}
          icon={ICONS[id] ?? 'alert-outline'}
          tone="warning"
          title={label}
          titleVariant="strong"
          onPress={() => router.navigate(routeFor({ targetType: 'portfolio', targetId: id }))}
        />
      ))}
    </Menu>
  );

export default Advisories;
