import { StyleSheet } from 'react-native';

import { radius, space, useTheme } from '../../styles';
import Icon from './Icon';
import { Column, Row } from './Layout';
import Text from './Text';

const ICONS = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

const styles = StyleSheet.create({
  callout: {
    alignItems: 'flex-start',
    padding: space.md,
    borderRadius: radius.md,
    borderLeftWidth: 4,
  },
  actions: { marginTop: space.xs },
});

/** A notice in the page. Children, such as a button, go under the message. */
const Callout = ({ tone = 'info', icon, title, message, style, children }) => {
  const { text, fill } = useTheme().tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, { backgroundColor: fill, borderLeftColor: text }, style]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} size={20} color={text} />
      <Column gap="xs" grow>
        {title ? (
          <Text variant="strong" style={{ color: text }}>
            {title}
          </Text>
        ) : null}
        {message ? <Text style={{ color: text }}>{message}</Text> : null}
        {children ? (
          <Column gap="sm" style={styles.actions}>
            {children}
          </Column>
        ) : null}
      </Column>
    </Row>
  );
};

export default Callout;
