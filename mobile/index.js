import 'intl-pluralrules';
import 'expo-router/entry';
// Android draws its widget without starting a screen, so the handler is registered here.
import './widgets';
