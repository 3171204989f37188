import IconTile from './IconTile';
import { Column } from './Layout';
import Text from './Text';

/** A centred icon, title and message: the top of a dialog or of a notice. */
const Statement = ({ icon, iconSize, tone, title, message }) => (
  <Column style={{ alignItems: 'center' }}>
    {icon ? <IconTile icon={icon} tone={tone} size={iconSize} round /> : null}
    <Text variant="heading" center>
      {title}
    </Text>
    {message ? (
      <Text color="secondary" center>
        {message}
      </Text>
    ) : null}
  </Column>
);

export default Statement;
