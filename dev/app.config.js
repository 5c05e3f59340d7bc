import { expo } from '../app.json';

// The plugins shape only a native build, and name their files from the project's root.
const { plugins, android, ...shared } = expo;

export default {
  ...shared,
  icon: '../assets/icon.png',
  platforms: ['android', 'ios', 'web'],
};
