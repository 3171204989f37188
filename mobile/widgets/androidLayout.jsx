import { FlexWidget, TextWidget } from 'react-native-android-widget';

const DeadlineCard = ({ heading, qualifiedDate, title, summary, colors }) => (
  <FlexWidget
    clickAction="OPEN_APP"
    accessibilityLabel={summary}
    style={{
      width: 'match_parent',
      height: 'match_parent',
      justifyContent: 'center',
      flexGap: 4,
      padding: 16,
      borderRadius: 24,
      backgroundColor: colors.fill,
    }}
  >
    <TextWidget text={heading} style={{ color: colors.text, fontSize: 12, fontWeight: '600' }} />
    <TextWidget
      text={qualifiedDate}
      style={{ color: colors.text, fontSize: 20, fontWeight: 'bold' }}
    />
    <TextWidget
      text={title}
      maxLines={3}
      truncate="END"
      style={{ color: colors.text, fontSize: 14 }}
    />
  </FlexWidget>
);

export const androidLayout = (props) => ({
  light: <DeadlineCard {...props} colors={props.light} />,
  dark: <DeadlineCard {...props} colors={props.dark} />,
});
