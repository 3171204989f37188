import { ScrollView, StyleSheet } from 'react-native';

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });

/** Holds a notice in the middle of a page that doesn't scroll, and scrolls if it must. */
const Centered = ({ children }) => (
  <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
    {children}
  </ScrollView>
);

export default Centered;
