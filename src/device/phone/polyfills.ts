// Hermes lacks crypto.getRandomValues and Intl.PluralRules, and React Native's URL is partial.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
import './messageEvent';
