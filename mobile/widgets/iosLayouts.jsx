import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
} from '@expo/ui/swift-ui/modifiers';

// The 'widget' directive turns a function into a string that runs outside the app. It can use its
// arguments and @expo/ui, and nothing else: words and colours arrive as props.

export function DeadlineWidget(props, environment) {
  'widget';
  // The system draws its placeholder with no props.
  if (!props.title) return <Image systemName="calendar" />;

  if (environment.widgetFamily === 'accessoryInline') return <Text>{props.summary}</Text>;

  if (environment.widgetFamily === 'accessoryRectangular') {
    return (
      <VStack alignment="leading" modifiers={[frame({ maxWidth: 1000, alignment: 'leading' })]}>
        <Text modifiers={[font({ size: 14, weight: 'bold' }), lineLimit(2)]}>
          {props.qualifiedDate}
        </Text>
        <Text modifiers={[font({ size: 13 }), lineLimit(2)]}>{props.title}</Text>
      </VStack>
    );
  }

  const colors = environment.colorScheme === 'dark' ? props.dark : props.light;
  // A tinted home screen paints everything in one colour, which would hide text on a fill.
  const fill = environment.widgetRenderingMode === 'accented' ? [] : [background(colors.fill)];
  const small = environment.widgetFamily === 'systemSmall';
  return (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[
        padding({ all: 14 }),
        frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'topLeading' }),
        foregroundStyle(colors.text),
      ].concat(fill)}
    >
      <Text modifiers={[font({ size: 12, weight: 'semibold' }), lineLimit(1)]}>
        {props.heading}
      </Text>
      <Spacer />
      <Text modifiers={[font({ size: small ? 17 : 24, weight: 'bold' }), lineLimit(2)]}>
        {props.qualifiedDate}
      </Text>
      <Text modifiers={[font({ size: small ? 12 : 15 }), lineLimit(3)]}>{props.title}</Text>
    </VStack>
  );
}

export function DeadlineActivity(props) {
  'widget';
  const icon = <Image systemName="calendar" />;
  const details = (
    <VStack alignment="leading" spacing={2}>
      <Text modifiers={[font({ size: 12, weight: 'semibold' })]}>{props.heading}</Text>
      <Text modifiers={[font({ size: 20, weight: 'bold' })]}>{props.qualifiedDate}</Text>
      <Text modifiers={[font({ size: 14 }), lineLimit(2)]}>{props.title}</Text>
    </VStack>
  );
  return {
    banner: (
      <HStack spacing={12} modifiers={[padding({ all: 16 })]}>
        {icon}
        {details}
        <Spacer />
      </HStack>
    ),
    compactLeading: icon,
    compactTrailing: <Text>{props.shortDate}</Text>,
    minimal: icon,
    expandedBottom: details,
  };
}
