export { TabNavigator as default } from '../../features/navigation/tab-navigator';
