import { HomeScreen } from '../../features/shell/home-screen';

export default HomeScreen;
