import { TodayPage } from '../../features/today/today-screen';

export default TodayPage;
