export { DayScreen as default } from '../../features/history/day-screen';
