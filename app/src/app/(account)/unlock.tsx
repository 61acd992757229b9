export { UnlockedScreen as default } from '../../features/simple-mode/unlocked-screen';
