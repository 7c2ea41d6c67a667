export { PastResultScreen as default } from '../../features/result/past-result-screen';
