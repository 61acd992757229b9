import { UnlockedScreen } from '../../features/simple-mode/unlocked-screen';

export default UnlockedScreen;
