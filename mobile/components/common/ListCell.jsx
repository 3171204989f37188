import { View } from 'react-native';

/**
 * A row's size can arrive after the list has shrunk past it. FlashList then throws, which would
 * end the app on a phone: https://github.com/Shopify/flash-list/issues/2291
 */
const ListCell = ({ onLayout, ...props }) => {
  function handleLayout(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (!error.message.includes('not enough layouts')) throw error;
    }
  }
  return <View {...props} onLayout={handleLayout} />;
};

export default ListCell;
