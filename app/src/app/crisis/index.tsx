// Not lazy: Get help must open at once, and without a request for its script.
import { CrisisScreen } from '../../features/crisis/crisis-screen';

export default CrisisScreen;
