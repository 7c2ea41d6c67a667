export { VoicesScreen as default } from '../../features/settings/voices-screen';
