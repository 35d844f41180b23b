export { SessionNavigator as RootContent } from './SessionNavigator';
