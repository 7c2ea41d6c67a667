export { AddVoicesScreen as default } from '../../features/settings/add-voices-screen';
