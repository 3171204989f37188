import DateTimeInput from '../../services/device/DateTimeInput';
import { makeStyles, scaleText } from '../../styles';
import { Column } from './Layout';
import Text from './Text';

const useStyles = makeStyles(({ colors, radius, space, type }) => ({
  box: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  text: { ...type.lead, color: colors.text },
}));

/** The system's date or time picker under a label. Children, such as a hint, go below it. */
const PickerField = ({ label, style, children, ...props }) => {
  const styles = useStyles();
  return (
    <Column gap="xs" style={style}>
      <Text variant="label" color="brand" aria-hidden>
        {label}
      </Text>
      <DateTimeInput
        label={label}
        style={styles.box}
        textStyle={scaleText(styles.text)}
        {...props}
      />
      {children}
    </Column>
  );
};

export default PickerField;
